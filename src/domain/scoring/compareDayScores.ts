import type { DayScore } from '../../types/score';
import { SCORE_IDS } from '../../types/species';

/** Sorts the best first: by score, then unclamped score, then the earlier date, then display order. */
export function compareDayScores(first: DayScore, second: DayScore): number {
  return (
    second.score - first.score ||
    second.unclampedScore - first.unclampedScore ||
    Date.parse(first.date) - Date.parse(second.date) ||
    SCORE_IDS.indexOf(first.speciesId) - SCORE_IDS.indexOf(second.speciesId)
  );
}
