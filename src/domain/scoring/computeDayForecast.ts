import type { DayForecast, DayScore } from '../../types/score';
import { SCORE_IDS, type ScoreId } from '../../types/species';
import {
  computeDayScore,
  prepareScoringDay,
  type ScoringInput,
} from './scoringDay';

/** Returns the nine scores of a date, or null when `input.forecast` does not cover it. */
export function computeDayForecast(input: ScoringInput): DayForecast | null {
  const day = prepareScoringDay(input);
  if (!day) {
    return null;
  }
  const { days, weatherHours } = day.context;
  return {
    locationId: input.location.id,
    date: input.date,
    range: days.current.range,
    astro: days.current,
    legalNights: day.legalNights,
    weatherHours: day.hourConditions.map(({ weather }) => weather.hour),
    allWeatherHours: weatherHours,
    scores: Object.fromEntries(
      SCORE_IDS.map(id => [id, computeDayScore(day, id)]),
    ) as Record<ScoreId, DayScore>,
  };
}

/** Returns only the scores of `scoreIds`, or none when `input.forecast` does not cover the date. */
export function computeDayScores(
  input: ScoringInput,
  scoreIds: readonly ScoreId[],
): DayScore[] {
  const day = prepareScoringDay(input);
  return day ? scoreIds.map(id => computeDayScore(day, id)) : [];
}
