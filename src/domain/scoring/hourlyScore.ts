import type { Factor, FactorKey, ScoreHour } from '../../types/score';
import type { TimeRange } from '../../types/time';
import { clampValue } from '../../utils/math';
import { findRangeAt } from '../../utils/timeRange';
import { interpolateActivity, type ActivityModel } from './activityModel';
import type { Conditions } from './conditions';
import { findBoundaryInRange } from './legalNight';
import { roundPoints } from './term';

export const BASE_SCORE = 50;

const MIN_SCORE = 0;
const MAX_SCORE = 100;

type FactorPoints = Record<Exclude<FactorKey, 'limit' | 'legalNight'>, number>;

function computeFactorPoints(
  { weather, astro }: Conditions,
  { activityCurve, weights, season }: ActivityModel,
): FactorPoints {
  const activity = interpolateActivity(activityCurve, astro.sunTime);
  return {
    twilight: roundPoints(astro.twilight.points * activity),
    wind: roundPoints(weather.wind.points * weights.wind),
    precipitation: roundPoints(
      weather.precipitation.points * weights.precipitation,
    ),
    pressure: weather.pressure.points,
    temperature: roundPoints(weather.temperature.points * weights.temperature),
    moon: roundPoints(astro.moon.points * weights.moon),
    solunar: astro.solunar.points,
    season: season?.points ?? 0,
  };
}

function computeUnclampedScore(points: FactorPoints): number {
  return (
    BASE_SCORE +
    points.twilight +
    points.wind +
    points.precipitation +
    points.pressure +
    points.temperature +
    points.moon +
    points.solunar +
    points.season
  );
}

function listFactors(
  points: FactorPoints,
  { weather, astro }: Conditions,
  { season }: ActivityModel,
): Factor[] {
  const factors: Factor[] = [
    { key: 'twilight', points: points.twilight, raw: astro.twilight.raw },
    { key: 'wind', points: points.wind, raw: weather.wind.raw },
    {
      key: 'precipitation',
      points: points.precipitation,
      raw: weather.precipitation.raw,
    },
    weather.pressure,
    {
      key: 'temperature',
      points: points.temperature,
      raw: weather.temperature.raw,
    },
    { key: 'moon', points: points.moon, raw: astro.moon.raw },
    astro.solunar,
  ];
  if (season) {
    factors.push(season);
  }
  return factors;
}

/** Returns the score alone, without legal night and without allocating a factor list. */
export function computeSlotScore(
  conditions: Conditions,
  model: ActivityModel,
): number {
  const points = computeFactorPoints(conditions, model);
  return clampValue(computeUnclampedScore(points), MIN_SCORE, MAX_SCORE);
}

/** `legalNights` are the nights that apply to `model`. */
export function computeScoreHour(
  conditions: Conditions,
  model: ActivityModel,
  legalNights: readonly TimeRange[],
): ScoreHour {
  const points = computeFactorPoints(conditions, model);
  const factors = listFactors(points, conditions, model);
  let unclampedScore = computeUnclampedScore(points);

  const night = findRangeAt(legalNights, conditions.start);
  if (night) {
    factors.push({
      key: 'legalNight',
      points: MIN_SCORE - unclampedScore,
      raw: night,
    });
    unclampedScore = MIN_SCORE;
  }
  const score = clampValue(unclampedScore, MIN_SCORE, MAX_SCORE);
  if (score !== unclampedScore) {
    factors.push({
      key: 'limit',
      points: score - unclampedScore,
      raw: { unclampedScore },
    });
  }

  return {
    time: conditions.start,
    speciesId: model.id,
    score,
    unclampedScore,
    factors,
    night: night !== undefined,
    legalNightBoundary: findBoundaryInRange(legalNights, conditions),
  };
}
