import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { zeroLineColor } from '../../theme/chart';
import { colors, type ColorName } from '../../theme/colors';
import { interpolateClamped } from '../../utils/math';

/** The largest contribution of a factor other than legal night. */
const FULL_BAR_POINTS = 25;
const ZERO_LINE_WIDTH = 1;

interface PointsBarProps {
  points: number;
  color: ColorName;
  maxWidth: number;
}

/**
 * Extends from a zero line in the parent's row: to the right for positive `points`, to the left for
 * negative ones. Only the right side reserves its width, which leaves the most room for the text.
 */
export default function PointsBar({
  points,
  color,
  maxWidth,
}: PointsBarProps): JSX.Element {
  const barStyle = {
    width: interpolateClamped(
      Math.abs(points),
      [1, FULL_BAR_POINTS],
      [3, maxWidth],
    ),
    height: 8,
    backgroundColor: colors[color],
  };
  return (
    <>
      {points < 0 && <View style={[styles.negativeBar, barStyle]} />}
      <View
        style={[styles.positiveSide, { width: ZERO_LINE_WIDTH + maxWidth }]}
      >
        {points > 0 && <View style={[styles.positiveBar, barStyle]} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  positiveSide: {
    height: 16,
    justifyContent: 'center',
    borderLeftWidth: ZERO_LINE_WIDTH,
    borderColor: zeroLineColor,
  },
  positiveBar: { borderTopRightRadius: 3, borderBottomRightRadius: 3 },
  negativeBar: { borderTopLeftRadius: 3, borderBottomLeftRadius: 3 },
});
