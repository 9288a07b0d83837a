import { getScoreBand } from '../domain/scoreBand';
import { interpolateClamped } from '../utils/math';
import { colors } from './colors';
import { getScoreColorName } from './scoreColor';

/**
 * Returns the band's colour as a translucent fill. Most scores are good, so that band's opacity rises
 * with the score. At the maximum, `text` keeps a contrast above 4.5:1 over `surface`.
 */
export function getScoreFill(score: number): string {
  const opacity =
    getScoreBand(score) === 'good'
      ? interpolateClamped(score, [70, 100], [0.07, 0.38])
      : 0.24;
  const alphaHex = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return colors[getScoreColorName(score)] + alphaHex;
}
