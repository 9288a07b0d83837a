import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import horizon from '../../assets/art/horizon.json';
import { colors } from '../../theme/colors';
import { skyPalettes } from '../../theme/sky';
import type { SkyState } from '../../types/astro';
import GradientFill from './GradientFill';
import Stars from './Stars';

interface LandscapeProps {
  skyState: SkyState;
  /** Limits the gradient to this height from the bottom, so text above it stays on dark sky. */
  gradientHeight?: number;
}

/** Fills its parent with the sky, above a horizon that blends into the screen's background. */
export default memo(function Landscape({
  skyState,
  gradientHeight,
}: LandscapeProps): JSX.Element {
  const palette = skyPalettes[skyState];
  return (
    <View
      aria-hidden
      style={[styles.sky, { backgroundColor: palette.stops[0].color }]}
    >
      <View
        style={
          gradientHeight ? { height: gradientHeight } : styles.fullGradient
        }
      >
        <GradientFill stops={palette.stops} direction="vertical" />
      </View>
      {skyState === 'night' && (
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 390 400"
          preserveAspectRatio="xMidYMin slice"
          style={StyleSheet.absoluteFill}
        >
          <Stars top={84} width={390} height={188} />
        </Svg>
      )}
      <View style={styles.horizon}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 390 120"
          preserveAspectRatio="none"
        >
          <Path d={horizon.far} fill={palette.farRidge} />
          <Path d={horizon.middle} fill={palette.middleRidge} />
          <Path d={horizon.near} fill={colors.background} />
        </Svg>
        <View style={styles.bottomEdge} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The sky ends behind the horizon, or a line of it would show at a fractional height.
  sky: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 2,
    left: 0,
    justifyContent: 'flex-end',
  },
  // The margin keeps the bright stop above the ridges of a short landscape.
  fullGradient: { flex: 1, marginBottom: 36 },
  horizon: {
    position: 'absolute',
    bottom: -2,
    width: '100%',
    aspectRatio: 390 / 120,
  },
  // Covers the last pixel row, in which antialiasing lets the ridges show through the foreground.
  bottomEdge: {
    position: 'absolute',
    bottom: -1,
    width: '100%',
    height: 3,
    backgroundColor: colors.background,
  },
});
