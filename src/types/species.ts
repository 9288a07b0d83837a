export const SPECIES_IDS = [
  'roe',
  'boar',
  'fox',
  'red',
  'fallow',
  'hare',
  'raccoon',
  'badger',
] as const;

export type SpeciesId = (typeof SPECIES_IDS)[number];

/** The general score and the species scores, in display order. */
export const SCORE_IDS = ['general', ...SPECIES_IDS] as const;

export type ScoreId = (typeof SCORE_IDS)[number];

/** The translation key of a seasonal phase. Phases that German hunters name differently have separate ids. */
export type PhaseName =
  | 'springFeeding'
  | 'territorySeason'
  | 'preRutLull'
  | 'roeRut'
  | 'rut'
  | 'boarRut'
  | 'preRut'
  | 'postRut'
  | 'autumnFeeding'
  | 'autumnFattening'
  | 'winterRest'
  | 'lateWinter'
  | 'farrowing'
  | 'rearing'
  | 'hareRearing'
  | 'cropsAndMast'
  | 'denning'
  | 'summer'
  | 'dispersal'
  | 'mating'
  | 'hareMating'
  | 'calving'
  | 'fawning'
  | 'quietSeason';

/** A part of the year in the northern hemisphere. Both dates are inclusive, and the range may wrap the year. */
export interface SeasonalPhase {
  name: PhaseName;
  fromMMDD: string;
  toMMDD: string;
  /** Points added to each hourly score; may be negative. */
  boost: number;
}

/** Multipliers of the factors' points. A weight of 0 means that the factor has no effect. */
export interface FactorWeights {
  wind: number;
  precipitation: number;
  temperature: number;
  moon: number;
}

type CurveOrigin =
  { kind: 'cameraTraps'; eventCount: number } | { kind: 'estimate' };

export interface Species {
  id: SpeciesId;
  hoofed: boolean;
  /** Whether scores are 0 during legal night. Wild boar is hoofed but exempt. */
  hasLegalNight: boolean;
  hasNightSit: boolean;
  /** 24 values from 0 to 1. Entry k applies at sun time k + 0.5, where sunrise is 6 and sunset is 18. */
  activityCurve: readonly number[];
  curveOrigin: CurveOrigin;
  /** Each day of the year is in exactly one phase. */
  phases: readonly SeasonalPhase[];
  weights: FactorWeights;
}
