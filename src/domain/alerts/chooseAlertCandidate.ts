import type { SentAlert } from '../../types/alert';
import type { Location } from '../../types/location';
import type { DayForecast, DayScore, SitWindow } from '../../types/score';
import type { Settings } from '../../types/settings';
import { listAccessibleDates, type Access } from '../access';
import { compareDayScores } from '../scoring/compareDayScores';
import { findRecommendedWindow } from '../scoring/recommendedWindow';
import {
  exceedsRecentAlerts,
  hasAlertOnDeviceDate,
  isAlreadySent,
} from './alertHistory';
import { getEffectiveLeadDays } from './alertSettings';

export interface AlertCandidate {
  location: Location;
  dayScore: DayScore;
  window: SitWindow;
}

export interface AlertInputs {
  access: Access;
  settings: Settings;
  sentAlerts: readonly SentAlert[];
  now: number;
  deviceTimeZone: string;
  /** Returns undefined when `date` needs weather data. */
  getScores: (
    location: Location,
    date: string,
  ) => DayForecast['scores'] | undefined;
}

/** Returns the scores of the selected species on each date within the lead time. */
function listMonitoredScores(
  location: Location,
  { access, settings, now, getScores }: AlertInputs,
): DayScore[] {
  const dayCount = getEffectiveLeadDays(settings, access) + 1;
  return listAccessibleDates(access, location, now)
    .slice(0, dayCount)
    .flatMap(date => getScores(location, date) ?? [])
    .flatMap(scores => settings.notifySpecies.map(id => scores[id]));
}

function isEligible(
  dayScore: DayScore,
  { settings, sentAlerts, now }: AlertInputs,
): boolean {
  return (
    dayScore.score >= settings.notifyThreshold &&
    !isAlreadySent(dayScore, sentAlerts) &&
    (!settings.limitRepeatAlerts ||
      exceedsRecentAlerts(dayScore, sentAlerts, now))
  );
}

function listCandidates(
  location: Location,
  inputs: AlertInputs,
): AlertCandidate[] {
  return listMonitoredScores(location, inputs)
    .filter(dayScore => isEligible(dayScore, inputs))
    .flatMap(dayScore => {
      const window = findRecommendedWindow(dayScore, inputs.now);
      return window ? [{ location, dayScore, window }] : [];
    });
}

/** Returns the highest candidate, or null when no alert is due. */
export function chooseAlertCandidate(
  inputs: AlertInputs,
): AlertCandidate | null {
  const { access, settings, sentAlerts, deviceTimeZone, now } = inputs;
  if (
    !settings.notifyEnabled ||
    hasAlertOnDeviceDate(sentAlerts, deviceTimeZone, now)
  ) {
    return null;
  }
  const candidates = access.locations
    .flatMap(location => listCandidates(location, inputs))
    .sort((first, second) => compareDayScores(first.dayScore, second.dayScore));
  return candidates[0] ?? null;
}
