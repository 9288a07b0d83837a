import { useWindowDimensions } from 'react-native';
import { MAX_CHART_FONT_SCALE } from '../../theme/chart';

export function useChartFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_CHART_FONT_SCALE);
}
