import { useId, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientFillProps {
  stops: readonly { offset: number; color: string }[];
  direction: 'vertical' | 'diagonal';
}

/** Fills its parent, behind the siblings that follow it. */
export default function GradientFill({
  stops,
  direction,
}: GradientFillProps): JSX.Element {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={direction === 'diagonal' ? 1 : 0}
            y2={1}
          >
            {stops.map(({ offset, color }) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
