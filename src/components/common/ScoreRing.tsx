import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { getScoreColorName } from '../../theme/scoreColor';
import { computeRingGeometry } from '../../utils/ringGeometry';
import AnimatedArc from './AnimatedArc';
import AppText from './AppText';

interface ScoreRingProps {
  /** Null draws an empty ring around `emptyText`. */
  score: number | null;
  size: number;
  fontSize?: number;
  emptyText?: string;
  /** An animated ring is slow to mount, so the rings of a list are static. */
  isAnimated?: boolean;
}

/** The parent supplies the accessibility label, which names the band. */
export default function ScoreRing({
  score,
  size,
  fontSize = size * 0.37,
  emptyText = '–',
  isAnimated = false,
}: ScoreRingProps): JSX.Element {
  const strokeWidth = Math.max(4, size * 0.072);
  const { path, length } = computeRingGeometry(size, strokeWidth);
  const Arc = isAnimated ? AnimatedArc : Path;

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round">
          <Path d={path} stroke={colors.track} />
          {score !== null && (
            <Arc
              d={path}
              stroke={colors[getScoreColorName(score)]}
              strokeDasharray={[length, 2 * length]}
              strokeDashoffset={length * (1 - score / 100)}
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
