import { useEffect, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { getScoreColorName } from '../../theme/scoreColor';
import { computeRingGeometry } from '../../utils/ringGeometry';
import AppText from './AppText';

const SWEEP_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ScoreRingProps {
  /** Null draws an empty ring around `emptyText`. */
  score: number | null;
  size: number;
  fontSize?: number;
  emptyText?: string;
}

/** The parent supplies the accessibility label, which names the band. */
export default function ScoreRing({
  score,
  size,
  fontSize = size * 0.37,
  emptyText = '–',
}: ScoreRingProps): JSX.Element {
  const strokeWidth = Math.max(4, size * 0.072);
  const { path, length } = computeRingGeometry(size, strokeWidth);
  const filledFraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - filledFraction.get()),
  }));

  useEffect(() => {
    // `withTiming` skips the animation when the system's reduced motion setting is on.
    filledFraction.set(withTiming((score ?? 0) / 100, SWEEP_TIMING));
  }, [filledFraction, score]);

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round">
          <Path d={path} stroke={colors.track} />
          {score !== null && (
            <AnimatedPath
              d={path}
              stroke={colors[getScoreColorName(score)]}
              strokeDasharray={[length, 2 * length]}
              animatedProps={arcProps}
            />
          )}
        </G>
      </Svg>
      <AppText
        variant="display"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {score ?? emptyText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
