import { useId, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import artwork from '../../assets/art/appIcon.json';

const CORNER_RADIUS_RATIO = 0.225;

interface AppIconProps {
  size: number;
}

export default function AppIcon({ size }: AppIconProps): JSX.Element {
  const skyId = useId();
  const sunId = useId();
  return (
    <View
      aria-hidden
      style={[
        styles.mask,
        { width: size, borderRadius: size * CORNER_RADIUS_RATIO },
      ]}
    >
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Defs>
          <LinearGradient id={skyId} x2={0} y2={1}>
            {artwork.skyStops.map(stop => (
              <Stop key={stop.offset} {...stop} />
            ))}
          </LinearGradient>
          <LinearGradient id={sunId} x2={0} y2={1}>
            {artwork.sunStops.map(stop => (
              <Stop key={stop.offset} {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1024} height={1024} fill={`url(#${skyId})`} />
        <Circle {...artwork.sun} fill={`url(#${sunId})`} />
        {artwork.paths.map((pathProps, index) => (
          <Path key={index} strokeLinecap="round" {...pathProps} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mask: { aspectRatio: 1, overflow: 'hidden' },
});
