import type { ScoreHour } from '../src/types/score';
import { MS_PER_HOUR } from '../src/utils/calendar';

/** Returns the hour that starts `hourIndex` hours after timestamp 0. */
export function buildScoreHour(
  hourIndex: number,
  score: number,
  overrides: Partial<ScoreHour> = {},
): ScoreHour {
  return {
    time: hourIndex * MS_PER_HOUR,
    speciesId: 'roe',
    score,
    unclampedScore: score,
    factors: [],
    night: false,
    legalNightBoundary: null,
    ...overrides,
  };
}

/** Returns consecutive hours from timestamp 0. */
export function buildScoreHours(scores: number[]): ScoreHour[] {
  return scores.map((score, hourIndex) => buildScoreHour(hourIndex, score));
}
