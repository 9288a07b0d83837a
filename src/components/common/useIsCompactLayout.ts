import { useWindowDimensions } from 'react-native';

/** In points at a font scale of 1. */
const MIN_REGULAR_WIDTH = 360;

/** True on a narrow phone, and on a wider one with large text. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
