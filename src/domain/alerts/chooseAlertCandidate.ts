import type { Location } from '../../types/location';
import type { DayScore, SitWindow } from '../../types/score';
import type { Settings } from '../../types/settings';
import type { ScoreId } from '../../types/species';
import { listAccessibleDates, type Access } from '../access';
import { compareDayScores } from '../scoring/compareDayScores';
import { findRecommendedWindow } from '../scoring/recommendedWindow';
import {
  exceedsRecentAlerts,
  hasAlertOnDeviceDate,
  isAlreadySent,
  type AlertHistory,
} from './alertHistory';
import { getEffectiveLeadDays } from './alertSettings';

export interface AlertCandidate {
  location: Location;
  dayScore: DayScore;
  window: SitWindow;
}

export interface AlertInputs extends AlertHistory {
  access: Access;
  settings: Settings;
  /** Returns no score when `date` needs weather data. */
  getScores: (
    location: Location,
    date: string,
    scoreIds: readonly ScoreId[],
  ) => DayScore[];
}

/** Returns the scores of the selected species on each date within the lead time. */
function listMonitoredScores(
  location: Location,
  { access, settings, now, getScores }: AlertInputs,
): DayScore[] {
  const dayCount = getEffectiveLeadDays(settings, access) + 1;
  return listAccessibleDates(access, location, now)
    .slice(0, dayCount)
    .flatMap(date => getScores(location, date, settings.notifySpecies));
}

function isEligible(dayScore: DayScore, inputs: AlertInputs): boolean {
  const { notifyThreshold, limitRepeatAlerts } = inputs.settings;
  return (
    dayScore.score >= notifyThreshold &&
    !isAlreadySent(dayScore, inputs) &&
    (!limitRepeatAlerts || exceedsRecentAlerts(dayScore, inputs))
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
  if (!inputs.settings.notifyEnabled || hasAlertOnDeviceDate(inputs)) {
    return null;
  }
  const candidates = inputs.access.locations
    .flatMap(location => listCandidates(location, inputs))
    .sort((first, second) => compareDayScores(first.dayScore, second.dayScore));
  return candidates[0] ?? null;
}
