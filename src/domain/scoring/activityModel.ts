import { ALL_SPECIES, getSpecies } from '../../data/species';
import type { Factor } from '../../types/score';
import type { FactorWeights, ScoreId } from '../../types/species';
import { computeMean } from '../../utils/math';
import { getSeasonalPhase } from './seasonalPhase';

const CURVE_LENGTH = 24;

/** What distinguishes one of the nine scores on a date. */
export interface ActivityModel {
  id: ScoreId;
  activityCurve: readonly number[];
  weights: FactorWeights;
  season: Factor | null;
  hasLegalNight: boolean;
}

const GENERAL_MODEL: ActivityModel = {
  id: 'general',
  activityCurve: Array.from({ length: CURVE_LENGTH }, (_, index) =>
    computeMean(ALL_SPECIES.map(species => species.activityCurve[index] ?? 0)),
  ),
  weights: { wind: 1, precipitation: 1, temperature: 1, moon: 0.5 },
  season: null,
  hasLegalNight: false,
};

export function getActivityModel(
  id: ScoreId,
  date: string,
  lat: number,
): ActivityModel {
  if (id === 'general') {
    return GENERAL_MODEL;
  }
  const species = getSpecies(id);
  const phase = getSeasonalPhase(species, date, lat);
  return {
    id,
    activityCurve: species.activityCurve,
    weights: species.weights,
    season: { key: 'season', points: phase.boost, raw: { phase: phase.name } },
    hasLegalNight: species.hasLegalNight,
  };
}

/** Interpolates the cyclic `curve`, whose entry k applies at k + 0.5. `sunTime` is in [0, 24). */
export function interpolateActivity(
  curve: readonly number[],
  sunTime: number,
): number {
  const position = sunTime - 0.5 + CURVE_LENGTH;
  const index = Math.floor(position);
  const before = curve[index % CURVE_LENGTH] ?? 0;
  const after = curve[(index + 1) % CURVE_LENGTH] ?? 0;
  return before + (position - index) * (after - before);
}
