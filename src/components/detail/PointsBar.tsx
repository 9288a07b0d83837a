import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';
import { interpolateClamped } from '../../utils/math';

/** The largest contribution of a factor other than legal night. */
const FULL_BAR_POINTS = 25;

interface PointsBarProps {
  points: number;
  color: ColorName;
}

/**
 * Extends from a zero line: to the right for positive `points`, to the left for negative ones.
 * Only the right side reserves its width, which leaves the most room for the text on the left.
 */
export default function PointsBar({
  points,
  color,
}: PointsBarProps): JSX.Element {
  const { width: screenWidth } = useWindowDimensions();
  const maxBarWidth = interpolateClamped(screenWidth, [320, 390], [18, 40]);
  const barStyle = {
    width: interpolateClamped(
      Math.abs(points),
      [1, FULL_BAR_POINTS],
      [3, maxBarWidth],
    ),
    height: 8,
    backgroundColor: colors[color],
  };
  return (
    <View style={styles.row}>
      {points < 0 && <View style={[styles.negativeBar, barStyle]} />}
      <View style={styles.zeroLine} />
      <View style={{ width: maxBarWidth }}>
        {points > 0 && <View style={[styles.positiveBar, barStyle]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  zeroLine: {
    width: 1,
    height: 16,
    backgroundColor: colors.textCaption,
    opacity: 0.4,
  },
  positiveBar: { borderTopRightRadius: 3, borderBottomRightRadius: 3 },
  negativeBar: { borderTopLeftRadius: 3, borderBottomLeftRadius: 3 },
});
