import type { Coordinates } from '../../types/location';
import type {
  HourlyWeather,
  MoonlightHour,
  MoonlightLevel,
} from '../../types/score';
import type { TimeRange } from '../../types/time';
import { MS_PER_HOUR } from '../../utils/calendar';
import { interpolateClamped } from '../../utils/math';
import { computeMoonIllumination } from '../astro/moonPhase';
import { computeMoonAltitude } from '../astro/sky';

const MIN_DIM_BRIGHTNESS = 0.05;
const MIN_BRIGHT_BRIGHTNESS = 0.5;

function getMoonlightLevel(brightness: number): MoonlightLevel {
  if (brightness >= MIN_BRIGHT_BRIGHTNESS) {
    return 'bright';
  }
  return brightness >= MIN_DIM_BRIGHTNESS ? 'dim' : 'none';
}

/** Rates the moonlight at the start of an hour on a relative scale. Unknown cloud cover counts as clear. */
export function computeMoonlightHour(
  observer: Coordinates,
  { time, cloudPct }: HourlyWeather,
): MoonlightHour {
  // Squared, because a half moon gives far less than half the light of a full moon.
  const phaseFactor = computeMoonIllumination(time) ** 2;
  const altitudeFactor = interpolateClamped(
    computeMoonAltitude(observer, time),
    [0, 30],
    [0, 1],
  );
  const cloudFactor = interpolateClamped(cloudPct ?? 0, [0, 100], [1, 0.3]);
  const brightness = phaseFactor * altitudeFactor * cloudFactor;
  return { time, brightness, level: getMoonlightLevel(brightness) };
}

/** Returns the level of the mean brightness in `range`, with each hour weighted by its overlap. */
export function getMeanMoonlightLevel(
  hours: readonly MoonlightHour[],
  range: TimeRange,
): MoonlightLevel {
  let weightedSum = 0;
  let totalMs = 0;
  for (const { time, brightness } of hours) {
    const overlapStart = Math.max(time, range.start);
    const overlapEnd = Math.min(time + MS_PER_HOUR, range.end);
    const overlapMs = Math.max(0, overlapEnd - overlapStart);
    weightedSum += brightness * overlapMs;
    totalMs += overlapMs;
  }
  return getMoonlightLevel(weightedSum / totalMs);
}
