import { useId, type JSX } from 'react';
import { interpolateColor } from 'react-native-reanimated';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import {
  HORIZON_Y,
  isSkyDarkAt,
  listAltitudeStops,
  type SkyPoint,
} from '../../domain/sunMoon/skyGeometry';
import { skyScale } from '../../theme/sunMoon';
import Stars from '../common/Stars';

const STAR_MARGIN = 10;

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
  const stops = listAltitudeStops(sunPoints, skyScale.altitudesDeg);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          {stops.map(({ x, altitudeDeg }) => (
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
      <Stars
        top={STAR_MARGIN}
        width={width}
        height={HORIZON_Y - 2 * STAR_MARGIN}
        isDarkAt={x => isSkyDarkAt(sunPoints, x)}
      />
    </>
  );
}
