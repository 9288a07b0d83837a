import type { DayForecast, DayScore } from '../../types/score';
import { SPECIES_IDS, type SpeciesId } from '../../types/species';
import { compareDayScores } from '../scoring/compareDayScores';

export function findTopSpecies({
  scores,
}: Pick<DayForecast, 'scores'>): SpeciesId {
  return SPECIES_IDS.reduce((topId, id) =>
    compareDayScores(scores[id], scores[topId]) < 0 ? id : topId,
  );
}

/** Returns the date of the highest of `dayScores`, or null for fewer than two. */
export function findTopDate(dayScores: readonly DayScore[]): string | null {
  const [first, second] = [...dayScores].sort(compareDayScores);
  return first && second ? first.date : null;
}
