import type { AdjacentAstroDays, SolunarKind } from '../../types/astro';
import type { Factor, FactorRawValues } from '../../types/score';
import type { TimeRange } from '../../types/time';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../utils/calendar';
import {
  clampValue,
  createParabola,
  interpolateClamped,
} from '../../utils/math';
import { findRangeAt, getMidpoint } from '../../utils/timeRange';
import { listSolunarRanges } from '../astro/solunar';
import { getSunIntervals, type SunInterval } from './sunIntervals';
import type { Term } from './term';

const MAX_TWILIGHT_POINTS = 25;
const SUNRISE_SUN_TIME = 6;
const SUNSET_SUN_TIME = 18;

const POLAR_TWILIGHT_TERM: Term<'twilight'> = { points: 0, raw: null };
const SOLUNAR_FACTORS = {
  major: { key: 'solunar', points: 5, raw: { period: 'major' } },
  minor: { key: 'solunar', points: 2, raw: { period: 'minor' } },
  none: { key: 'solunar', points: 0, raw: { period: null } },
} as const;

export interface AstroTerms {
  /** The position on the activity curves: 6 at sunrise, 18 at sunset and linear in between. */
  sunTime: number;
  twilight: Term<'twilight'>;
  moon: Term<'moon'>;
  solunar: Factor;
}

function computeSunTime(
  timestamp: number,
  { start, end, isDay }: SunInterval,
): number {
  const progress = (timestamp - start) / (end - start);
  return ((isDay ? SUNRISE_SUN_TIME : SUNSET_SUN_TIME) + 12 * progress) % 24;
}

function computeTwilightTerm(
  timestamp: number,
  { start, end, isDay }: SunInterval,
): Term<'twilight'> {
  const eventTime = timestamp - start <= end - timestamp ? start : end;
  const sunrise = isDay ? start : end;
  const offsetMin = (timestamp - eventTime) / MS_PER_MINUTE;
  const proximity = interpolateClamped(
    Math.abs(offsetMin),
    [60, 120],
    [1, 0.5],
  );
  return {
    points: MAX_TWILIGHT_POINTS * proximity,
    raw: { event: eventTime === sunrise ? 'sunrise' : 'sunset', offsetMin },
  };
}

function computeMoonTerm(raw: FactorRawValues['moon']): Term<'moon'> {
  const visibleIllumination = raw.isMoonUp ? raw.illumination : 0;
  return { points: raw.isSunUp ? 0 : 10 * visibleIllumination - 5, raw };
}

function getSolunarFactor(
  timestamp: number,
  { major, minor }: Record<SolunarKind, TimeRange[]>,
): Factor {
  if (findRangeAt(major, timestamp)) {
    return SOLUNAR_FACTORS.major;
  }
  return findRangeAt(minor, timestamp)
    ? SOLUNAR_FACTORS.minor
    : SOLUNAR_FACTORS.none;
}

/** Returns the terms as a function of time, valid from the previous date's noon to the next date's. */
export function createAstroTermsFunction(
  days: AdjacentAstroDays,
): (timestamp: number) => AstroTerms {
  const { previous, current, next } = days;
  const sunIntervals = Object.values<SunInterval>(getSunIntervals(days) ?? {});
  const isPolarDay = current.missingSunEventReasons.horizon === 'staysAbove';
  const moonUpRanges = [previous, current, next].flatMap(
    day => day.moonUpRanges,
  );
  const solunarRanges = listSolunarRanges(days, {
    start: previous.solarNoon,
    end: next.solarNoon,
  });
  const midday = getMidpoint(current.range);
  const getIllumination = createParabola(
    previous.illumination,
    current.illumination,
    next.illumination,
  );

  return timestamp => {
    const interval = findRangeAt(sunIntervals, timestamp);
    return {
      sunTime: interval ? computeSunTime(timestamp, interval) : 0,
      twilight: interval
        ? computeTwilightTerm(timestamp, interval)
        : POLAR_TWILIGHT_TERM,
      moon: computeMoonTerm({
        illumination: clampValue(
          getIllumination((timestamp - midday) / MS_PER_DAY),
          0,
          1,
        ),
        isMoonUp: findRangeAt(moonUpRanges, timestamp) !== undefined,
        isSunUp: interval ? interval.isDay : isPolarDay,
      }),
      solunar: getSolunarFactor(timestamp, solunarRanges),
    };
  };
}
