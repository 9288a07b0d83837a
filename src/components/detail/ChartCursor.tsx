import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { PlotPoint } from '../../domain/chart/plotArea';
import { colors, type ColorName } from '../../theme/colors';
import { PLOT_HEIGHT, PLOT_INSETS } from './chartLayout';

const LINE_WIDTH = 1.5;
const DOT_SIZE = 16;
const MOVE_TIMING = { duration: 90, easing: Easing.out(Easing.quad) };

interface ChartCursorProps {
  hourPoints: readonly PlotPoint[];
  hourIndex: SharedValue<number>;
  color: ColorName;
}

export default function ChartCursor({
  hourPoints,
  hourIndex,
  color,
}: ChartCursorProps): JSX.Element {
  const lineStyle = useAnimatedStyle(() => {
    const x = hourPoints[hourIndex.get()]?.x ?? 0;
    return { transform: [{ translateX: withTiming(x, MOVE_TIMING) }] };
  });
  const dotStyle = useAnimatedStyle(() => {
    const y = hourPoints[hourIndex.get()]?.y ?? 0;
    return { transform: [{ translateY: withTiming(y, MOVE_TIMING) }] };
  });
  return (
    <Animated.View style={[styles.line, lineStyle]}>
      <Animated.View
        testID="chart-cursor"
        style={[styles.dot, { backgroundColor: colors[color] }, dotStyle]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: PLOT_INSETS.top,
    left: PLOT_INSETS.left - LINE_WIDTH / 2,
    width: LINE_WIDTH,
    height: PLOT_HEIGHT,
    alignItems: 'center',
    backgroundColor: colors.text,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.text,
  },
});
