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

/** Extends from a centre line: to the right for positive `points`, to the left for negative ones. */
export default function PointsBar({
  points,
  color,
}: PointsBarProps): JSX.Element {
  const { width: screenWidth } = useWindowDimensions();
  const trackWidth = interpolateClamped(screenWidth, [320, 390], [36, 80]);
  const barWidth = interpolateClamped(
    Math.abs(points),
    [1, FULL_BAR_POINTS],
    [3, trackWidth / 2],
  );
  return (
    <View style={[styles.track, { width: trackWidth }]}>
      <View style={styles.centreLine} />
      {points !== 0 && (
        <View
          style={[
            styles.bar,
            points > 0 ? styles.positive : styles.negative,
            { width: barWidth, backgroundColor: colors[color] },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: 'center', justifyContent: 'center' },
  centreLine: {
    width: 1,
    height: 16,
    backgroundColor: colors.textCaption,
    opacity: 0.4,
  },
  bar: { position: 'absolute', height: 8 },
  positive: {
    left: '50%',
    borderTopRightRadius: 3,
    borderBottomRightRadius: 3,
  },
  negative: { right: '50%', borderTopLeftRadius: 3, borderBottomLeftRadius: 3 },
});
