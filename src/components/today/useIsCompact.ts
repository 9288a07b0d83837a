import { useWindowDimensions } from 'react-native';

/** The window width, at a font scale of 1, below which German texts do not fit side by side. */
const MIN_REGULAR_WIDTH = 355;

export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
