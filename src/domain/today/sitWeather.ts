import type { HourlyWeather } from '../../types/score';
import type { TimeRange } from '../../types/time';
import { MS_PER_HOUR } from '../../utils/calendar';
import {
  computeMean,
  computeModulo,
  computeSum,
  RADIANS_PER_DEGREE,
} from '../../utils/math';
import { getWeatherHoursInRange } from '../scoring/weatherHours';

const MAX_STEADY_TURN_DEG = 45;
/** Below this speed, thermals and terrain decide the direction. */
const MIN_STEADY_WIND_KMH = 4;
/** Unit vectors whose sum is shorter than this cancel out and have no mean direction. */
const MIN_RESULTANT_LENGTH = 0.01;
const SURROUNDING_HOUR_COUNT = 6;

interface WindTurn {
  fromDeg: number;
  toDeg: number;
  angleDeg: number;
}

export interface SitWeather {
  tempC: number;
  windKmh: number;
  /** The mean direction that the wind comes from. Null when the directions are missing or cancel out. */
  windDirDeg: number | null;
  /** The strongest gust. */
  gustKmh: number | null;
  /** The widest change of direction, when it exceeds 45°. */
  turn: WindTurn | null;
  isSwirling: boolean;
}

/** Returns the smaller angle between two bearings, from 0 to 180. */
export function computeTurnDeg(fromDeg: number, toDeg: number): number {
  return Math.abs(computeModulo(toDeg - fromDeg + 180, 360) - 180);
}

/** Returns the bearing that scent drifts towards. */
export function getDownwindDeg(windDirDeg: number): number {
  return computeModulo(windDirDeg + 180, 360);
}

/** Returns the circular mean in whole degrees. */
function computeMeanDirection(directionsDeg: readonly number[]): number | null {
  const angles = directionsDeg.map(degrees => degrees * RADIANS_PER_DEGREE);
  const east = computeSum(angles.map(Math.sin));
  const north = computeSum(angles.map(Math.cos));
  if (Math.hypot(east, north) < MIN_RESULTANT_LENGTH) {
    return null;
  }
  const meanDeg = Math.atan2(east, north) / RADIANS_PER_DEGREE;
  return computeModulo(Math.round(meanDeg), 360);
}

function findWidestTurn(directionsDeg: readonly number[]): WindTurn | null {
  const turns = directionsDeg.flatMap((fromDeg, index) =>
    directionsDeg.slice(index + 1).map(toDeg => ({
      fromDeg,
      toDeg,
      angleDeg: computeTurnDeg(fromDeg, toDeg),
    })),
  );
  const [widestTurn] = turns.sort(
    (first, second) => second.angleDeg - first.angleDeg,
  );
  return widestTurn && widestTurn.angleDeg > MAX_STEADY_TURN_DEG
    ? widestTurn
    : null;
}

/** Summarizes the hours that overlap `window`, of which a scored window has at least one. */
export function summarizeSitWeather(
  allHours: readonly HourlyWeather[],
  window: TimeRange,
): SitWeather {
  const hours = getWeatherHoursInRange(allHours, window);
  const directionsDeg = hours.flatMap(hour => hour.windDirDeg ?? []);
  const gustsKmh = hours.flatMap(hour => hour.gustKmh ?? []);
  const windKmh = computeMean(hours.map(hour => hour.windKmh));
  return {
    tempC: computeMean(hours.map(hour => hour.tempC)),
    windKmh,
    windDirDeg: computeMeanDirection(directionsDeg),
    gustKmh: gustsKmh.length > 0 ? Math.max(...gustsKmh) : null,
    turn: findWidestTurn(directionsDeg),
    isSwirling: windKmh < MIN_STEADY_WIND_KMH,
  };
}

/** Returns up to six hours with those of `window` in the middle. An odd extra hour comes before them. */
export function listSurroundingHours(
  allHours: readonly HourlyWeather[],
  window: TimeRange,
): HourlyWeather[] {
  const extraHourCount =
    SURROUNDING_HOUR_COUNT - getWeatherHoursInRange(allHours, window).length;
  return getWeatherHoursInRange(allHours, {
    start: window.start - Math.ceil(extraHourCount / 2) * MS_PER_HOUR,
    end: window.end + Math.floor(extraHourCount / 2) * MS_PER_HOUR,
  });
}
