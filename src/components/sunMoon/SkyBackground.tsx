import { useId, type JSX } from 'react';
import { interpolateColor } from 'react-native-reanimated';
import { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { NAUTICAL_ALTITUDE_DEG } from '../../domain/astro/sunEvents';
import {
  filterPointsByAltitude,
  HORIZON_Y,
  type SkyPoint,
} from '../../domain/sunMoon/skyGeometry';
import { colors } from '../../theme/colors';
import { skyScale } from '../../theme/sunMoon';

/** The sky's colour is constant outside this range, so the gradient needs no stops there. */
const GRADIENT_ALTITUDE_RANGE_DEG = {
  min: Math.min(...skyScale.altitudesDeg),
  max: Math.max(...skyScale.altitudesDeg),
};
const SAMPLES_PER_STAR = 3;
const STAR_Y_VALUES = [
  62, 18, 88, 44, 104, 12, 70, 37, 95, 55, 24, 80, 48, 9, 99, 66, 31, 84, 15,
];
const STAR_RADII = [0.6, 1, 0.5, 0.8, 0.5];

interface SkyBackgroundProps {
  sunPoints: readonly SkyPoint[];
  width: number;
}

/** The SVG elements of the twilight bands, with stars between nautical dusk and dawn. */
export default function SkyBackground({
  sunPoints,
  width,
}: SkyBackgroundProps): JSX.Element {
  const gradientId = useId();
  const stopPoints = filterPointsByAltitude(
    sunPoints,
    GRADIENT_ALTITUDE_RANGE_DEG,
  );
  const starPoints = sunPoints.filter(
    ({ altitudeDeg }, index) =>
      index % SAMPLES_PER_STAR === 1 && altitudeDeg < NAUTICAL_ALTITUDE_DEG,
  );
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          {stopPoints.map(({ x, altitudeDeg }) => (
            <Stop
              key={x}
              offset={x / width}
              stopColor={interpolateColor(
                altitudeDeg,
                skyScale.altitudesDeg,
                skyScale.colors,
              )}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={HORIZON_Y} fill={`url(#${gradientId})`} />
      {starPoints.map(({ x }, index) => (
        <Circle
          key={x}
          cx={x}
          cy={STAR_Y_VALUES[index % STAR_Y_VALUES.length]}
          r={STAR_RADII[index % STAR_RADII.length]}
          fill={colors.moon}
          fillOpacity={0.45}
        />
      ))}
    </>
  );
}
