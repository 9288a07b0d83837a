import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { colors } from '../../../theme/colors';
import type { DistanceRing, Size } from '../../../types/map';
import MapLabel from './MapLabel';

/** The tip is at the origin. */
const PIN_PATH = 'M0 0C-4-8-12-14-12-23a12 12 0 0 1 24 0C12-14 4-8 0 0Z';

interface MapPinProps {
  size: Size;
  rings: DistanceRing[];
  /** False draws an outline, because the centre of the map is not a chosen position yet. */
  hasPosition: boolean;
}

/** The pin and its distance rings, which stay in the centre while the map moves. */
export default function MapPin({
  size,
  rings,
  hasPosition,
}: MapPinProps): JSX.Element {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={size.width} height={size.height}>
        {rings.map(({ x, y, radius, distanceKm }) => (
          <G key={distanceKm}>
            <Circle
              cx={x}
              cy={y}
              r={radius}
              fill={colors.sun}
              fillOpacity={0.035}
              stroke={colors.sun}
              strokeOpacity={0.45}
              strokeDasharray="3 5"
            />
            <MapLabel
              text={`${distanceKm} km`}
              origin={{ x, y: y - radius }}
              textAnchor="middle"
              fontSize={11}
              color="sun"
            />
          </G>
        ))}
        <G transform={`translate(${size.width / 2} ${size.height / 2})`}>
          <Ellipse rx={7} ry={3} fill={colors.shade} />
          <Path
            d={PIN_PATH}
            fill={hasPosition ? colors.sun : colors.background}
            stroke={hasPosition ? colors.background : colors.sun}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Circle
            cy={-23}
            r={4.5}
            fill={hasPosition ? colors.background : colors.sun}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
