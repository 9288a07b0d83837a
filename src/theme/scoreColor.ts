import { getScoreBand } from '../domain/scoreBand';
import type { ColorName } from './colors';

const BAND_COLORS = {
  poor: 'scorePoor',
  fair: 'scoreFair',
  good: 'scoreGood',
} as const;

export function getScoreColorName(score: number): ColorName {
  return BAND_COLORS[getScoreBand(score)];
}
