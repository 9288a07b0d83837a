import type { Factor, SitWindow, WindowReason } from '../../types/score';
import { getScoreBand } from '../scoreBand';

/** Wind and pressure give up to 10 points. */
const MIN_FAVORABLE_POINTS = 8;
const MIN_TEMPERATURE_POINTS = 2;
const MIN_PRESSURE_RISE_HPA = 0.5;

// Both lists are in reading order.
const FAVORABLE_REASONS: readonly WindowReason[] = [
  'cold',
  'calm',
  'drizzleAfterRain',
  'pressureRising',
  'pressureSteady',
];
const ADVERSE_REASONS: readonly WindowReason[] = [
  'warm',
  'windy',
  'precipitation',
  'pressureFalling',
];

const MAX_REASON_COUNT = 3;

function getFactorReason({ key, points, raw }: Factor): WindowReason | null {
  switch (key) {
    case 'temperature':
      if (Math.abs(points) < MIN_TEMPERATURE_POINTS) {
        return null;
      }
      return points > 0 ? 'cold' : 'warm';
    case 'wind':
      if (points < 0) {
        return 'windy';
      }
      return points >= MIN_FAVORABLE_POINTS ? 'calm' : null;
    case 'precipitation':
      if (points < 0) {
        return 'precipitation';
      }
      return raw.isDrizzleAfterRain ? 'drizzleAfterRain' : null;
    case 'pressure':
      if (raw.changeHpa === null) {
        return null;
      }
      if (points < MIN_FAVORABLE_POINTS) {
        return 'pressureFalling';
      }
      return raw.changeHpa >= MIN_PRESSURE_RISE_HPA
        ? 'pressureRising'
        : 'pressureSteady';
    default:
      return null;
  }
}

/**
 * Returns one to three reasons in reading order: the favorable ones for a good window and the adverse
 * ones otherwise. Without any such weather, the only reason is `neutral`.
 */
export function listWindowReasons(window: SitWindow): WindowReason[] {
  const candidates =
    getScoreBand(window.score) === 'good' ? FAVORABLE_REASONS : ADVERSE_REASONS;
  const strongestReasons = [...window.factors]
    .sort((first, second) => Math.abs(second.points) - Math.abs(first.points))
    .map(getFactorReason)
    .filter(reason => reason !== null && candidates.includes(reason))
    .slice(0, MAX_REASON_COUNT);
  const reasons = candidates.filter(reason =>
    strongestReasons.includes(reason),
  );
  return reasons.length > 0 ? reasons : ['neutral'];
}
