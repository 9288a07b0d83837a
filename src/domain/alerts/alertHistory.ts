import type { SentAlert } from '../../types/alert';
import type { DayScore } from '../../types/score';
import { MS_PER_DAY } from '../../utils/calendar';
import { getLocalDate } from '../../utils/timeZone';
import { getAlertId } from './alertId';

const REPEAT_LIMIT_DAYS = 14;
const RETENTION_DAYS = 30;

export interface AlertHistory {
  sentAlerts: readonly SentAlert[];
  now: number;
  deviceTimeZone: string;
}

/**
 * Returns the number of dates from `sentAt` to `now`, both in the device's current zone.
 * It is negative after the clock was set back.
 */
function getAgeDays(
  { sentAt }: SentAlert,
  { now, deviceTimeZone }: AlertHistory,
): number {
  const sentDate = getLocalDate(deviceTimeZone, Date.parse(sentAt));
  const deviceDate = getLocalDate(deviceTimeZone, now);
  return (Date.parse(deviceDate) - Date.parse(sentDate)) / MS_PER_DAY;
}

export function isAlreadySent(
  dayScore: DayScore,
  { sentAlerts }: AlertHistory,
): boolean {
  return sentAlerts.some(alert => getAlertId(alert) === getAlertId(dayScore));
}

export function hasAlertOnDeviceDate(history: AlertHistory): boolean {
  return history.sentAlerts.some(alert => getAgeDays(alert, history) === 0);
}

/**
 * Compares `dayScore` with each alert of its species within 14 days, in either direction:
 * a clock that is set back neither lifts the limit nor extends it indefinitely.
 */
export function exceedsRecentAlerts(
  dayScore: DayScore,
  history: AlertHistory,
): boolean {
  return history.sentAlerts
    .filter(alert => alert.speciesId === dayScore.speciesId)
    .filter(alert => Math.abs(getAgeDays(alert, history)) <= REPEAT_LIMIT_DAYS)
    .every(alert => dayScore.score > alert.score);
}

export function listExpiredAlerts(history: AlertHistory): SentAlert[] {
  return history.sentAlerts.filter(
    alert => getAgeDays(alert, history) > RETENTION_DAYS,
  );
}
