import { StyleSheet } from 'react-native';
import { sizes } from '../../theme/layout';

export const CELL_GAP = 3;
export const CELL_HEIGHT = sizes.touchTarget;
export const CELL_RADIUS = 8;
export const PORTRAIT_SIZE = 38;

/** At this font scale, "100" fills a cell on a phone that is 320 pt wide. */
export const MAX_CELL_FONT_SCALE = 1.15;

/** Each row of Compare has a column of equal width for each date. */
export const gridStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CELL_GAP },
  column: { flex: 1 },
});
