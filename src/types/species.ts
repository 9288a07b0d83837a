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
