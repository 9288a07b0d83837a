import type { AstroDay, MissingSunEventReason } from '../../types/astro';
import type { Coordinates } from '../../types/location';
import { RADIANS_PER_DEGREE } from '../../utils/math';
import { findCrossing } from './findCrossing';
import { createTrajectory, type PositionSamples } from './trajectory';

export const NAUTICAL_ALTITUDE_DEG = -12;
export const SUN_RADIUS_KM = 695_700;

const CIVIL_ALTITUDE_DEG = -6;

type SunEvents = Pick<
  AstroDay,
  | 'solarNoon'
  | 'sunrise'
  | 'sunset'
  | 'civilDawn'
  | 'civilDusk'
  | 'nauticalDawn'
  | 'nauticalDusk'
  | 'missingSunEventReasons'
>;

interface LevelCrossings {
  dawn: number | null;
  dusk: number | null;
  missingReason: MissingSunEventReason | null;
}

/** Returns the events between the two solar midnights that surround the date's solar noon. */
export function computeSunEvents(
  samples: PositionSamples,
  observer: Coordinates,
): SunEvents {
  const sun = createTrajectory(samples, SUN_RADIUS_KM, observer);
  const maximumTime = sun.getExtremumTime(0);
  const ascent = { start: sun.getExtremumTime(-1), end: maximumTime };
  const descent = { start: maximumTime, end: sun.getExtremumTime(1) };

  function findLevelCrossings(
    getAltitude: (timestamp: number) => number,
    levelDeg: number,
  ): LevelCrossings {
    const level = levelDeg * RADIANS_PER_DEGREE;
    if (getAltitude(maximumTime) <= level) {
      return { dawn: null, dusk: null, missingReason: 'staysBelow' };
    }
    const dawn = findCrossing(getAltitude, level, ascent);
    const dusk = findCrossing(getAltitude, level, descent);
    const missingReason = dawn === null || dusk === null ? 'staysAbove' : null;
    return { dawn, dusk, missingReason };
  }

  const horizon = findLevelCrossings(sun.getLimbAltitude, 0);
  const civil = findLevelCrossings(sun.getAltitude, CIVIL_ALTITUDE_DEG);
  const nautical = findLevelCrossings(sun.getAltitude, NAUTICAL_ALTITUDE_DEG);
  return {
    solarNoon: sun.getTransitTime(0),
    sunrise: horizon.dawn,
    sunset: horizon.dusk,
    civilDawn: civil.dawn,
    civilDusk: civil.dusk,
    nauticalDawn: nautical.dawn,
    nauticalDusk: nautical.dusk,
    missingSunEventReasons: {
      horizon: horizon.missingReason,
      civil: civil.missingReason,
      nautical: nautical.missingReason,
    },
  };
}
