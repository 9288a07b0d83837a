import { useWindowDimensions } from 'react-native';
import { spacing } from '../../theme/layout';

const CARD_BORDER_WIDTH = 1;

/** The width between the borders of a full-width card. Unlike `onLayout`, it needs no second render. */
export function useCardInnerWidth(): number {
  return useWindowDimensions().width - 2 * (spacing.screen + CARD_BORDER_WIDTH);
}
