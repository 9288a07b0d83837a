import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/typography';

/** Scales the `width` of a text column with its text, so that the column aligns across cards. */
export function useScaledWidth(width: number): number {
  const { fontScale } = useWindowDimensions();
  return width * Math.min(fontScale, MAX_FONT_SCALE);
}
