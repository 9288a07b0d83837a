import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';

/** Replaces the library's background, which screen readers announce as a slider, in English. */
export default function SheetBackground({
  style,
}: BottomSheetBackgroundProps): JSX.Element {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
