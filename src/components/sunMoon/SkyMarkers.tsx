import type { JSX } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  computeSkyPoint,
  PLOT_HEIGHT,
  type SkyPoint,
  type SkyViewport,
} from '../../domain/sunMoon/skyGeometry';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { skyLabelBackground } from '../../theme/sunMoon';
import type { AstroDay } from '../../types/astro';
import AppText from '../common/AppText';
import MoonPhaseImage from '../common/MoonPhaseImage';

const MARKER_SIZE = 30;
const DISC_SIZE = 16;
/** The altitude of a disc's centre at rise and set. */
const RISE_ALTITUDE_DEG = -0.83;

interface SkyMarkersProps {
  viewport: SkyViewport;
  day: AstroDay;
  now: number;
  caption: string | null;
}

function getMarkerStyle({ x, y, altitudeDeg }: SkyPoint): ViewStyle {
  return {
    left: x - MARKER_SIZE / 2,
    top: y - MARKER_SIZE / 2,
    opacity: altitudeDeg < RISE_ALTITUDE_DEG ? 0.6 : 1,
    display: y + DISC_SIZE / 2 > PLOT_HEIGHT ? 'none' : 'flex',
  };
}

/** Overlays the chart with the positions of the sun and the moon at `now`. */
export default function SkyMarkers({
  viewport,
  day,
  now,
  caption,
}: SkyMarkersProps): JSX.Element {
  const sunPoint = computeSkyPoint('sun', viewport, now);
  const moonPoint = computeSkyPoint('moon', viewport, now);
  return (
    <>
      <View style={[styles.timeLine, { left: sunPoint.x }]} />
      <View style={[styles.marker, getMarkerStyle(moonPoint)]}>
        <MoonPhaseImage
          moonPhase={day.moonPhase}
          illumination={day.illumination}
          lat={viewport.observer.lat}
          size={DISC_SIZE}
        />
      </View>
      <View style={[styles.marker, styles.halo, getMarkerStyle(sunPoint)]}>
        <View style={styles.sun} />
      </View>
      {caption !== null && (
        <View style={styles.caption}>
          <AppText variant="badge">{caption}</AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeLine: {
    position: 'absolute',
    width: 1,
    height: PLOT_HEIGHT,
    marginLeft: -0.5,
    backgroundColor: colors.text,
    opacity: 0.25,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: MARKER_SIZE / 2, backgroundColor: colors.highlight },
  sun: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    backgroundColor: colors.sun,
  },
  caption: {
    position: 'absolute',
    margin: 7,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: skyLabelBackground,
  },
});
