import { useEffect, type JSX } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

const SWEEP_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedArcProps {
  d: string;
  stroke: string;
  strokeDasharray: [dashLength: number, gapLength: number];
  strokeDashoffset: number;
}

/** A `Path` whose dash starts hidden and sweeps to each `strokeDashoffset`. */
export default function AnimatedArc({
  strokeDashoffset,
  ...pathProps
}: AnimatedArcProps): JSX.Element {
  const [dashLength] = pathProps.strokeDasharray;
  const animatedOffset = useSharedValue(dashLength);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: animatedOffset.get(),
  }));

  useEffect(() => {
    // `withTiming` skips the animation when the system's reduced motion setting is on.
    animatedOffset.set(withTiming(strokeDashoffset, SWEEP_TIMING));
  }, [animatedOffset, strokeDashoffset]);

  return <AnimatedPath {...pathProps} animatedProps={animatedProps} />;
}
