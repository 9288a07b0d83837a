import type { Translate } from '../../types/translate';
import { getScoreBand } from '../scoreBand';

/** Returns the screen-reader text of a score, such as "Score 89, Good". */
export function formatScoreLabel(t: Translate, score: number | null): string {
  if (score === null) {
    return t('weather.needsData');
  }
  const band = t(`common.band.${getScoreBand(score)}`);
  return t('common.scoreWithBand', { score, band });
}
