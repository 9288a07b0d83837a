import type { ColorName } from '../../theme/colors';
import { getScoreColorName } from '../../theme/scoreColor';
import type { ScoreHour } from '../../types/score';

export function getHourColorName(hour: ScoreHour): ColorName {
  return hour.night ? 'info' : getScoreColorName(hour.score);
}
