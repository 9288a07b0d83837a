import type { SentAlert } from '../../types/alert';
import type { DayScore } from '../../types/score';
import { MS_PER_DAY } from '../../utils/calendar';
import { getLocalDate } from '../../utils/timeZone';
import { getAlertId } from './alertId';

const REPEAT_LIMIT_MS = 14 * MS_PER_DAY;
const RETENTION_MS = 30 * MS_PER_DAY;

/** Negative after the clock was set back. */
function getAgeMs({ sentAt }: SentAlert, now: number): number {
  return now - Date.parse(sentAt);
}

export function isAlreadySent(
  dayScore: DayScore,
  sentAlerts: readonly SentAlert[],
): boolean {
  return sentAlerts.some(alert => getAlertId(alert) === getAlertId(dayScore));
}

/** Both dates are taken in the device's current zone, whichever zone it had at `sentAt`. */
export function hasAlertOnDeviceDate(
  sentAlerts: readonly SentAlert[],
  deviceTimeZone: string,
  now: number,
): boolean {
  const deviceDate = getLocalDate(deviceTimeZone, now);
  return sentAlerts.some(
    ({ sentAt }) =>
      getLocalDate(deviceTimeZone, Date.parse(sentAt)) === deviceDate,
  );
}

/**
 * Compares `dayScore` with each alert of its species within 14 days of `now`, in either direction:
 * a clock that is set back neither lifts the limit nor extends it indefinitely.
 */
export function exceedsRecentAlerts(
  dayScore: DayScore,
  sentAlerts: readonly SentAlert[],
  now: number,
): boolean {
  return sentAlerts
    .filter(alert => alert.speciesId === dayScore.speciesId)
    .filter(alert => Math.abs(getAgeMs(alert, now)) < REPEAT_LIMIT_MS)
    .every(alert => dayScore.score > alert.score);
}

export function listExpiredAlerts(
  sentAlerts: readonly SentAlert[],
  now: number,
): SentAlert[] {
  return sentAlerts.filter(alert => getAgeMs(alert, now) > RETENTION_MS);
}
