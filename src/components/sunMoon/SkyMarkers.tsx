import type { JSX } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  createSkyProjection,
  PLOT_HEIGHT,
  type SkyPoint,
  type SkyViewport,
} from '../../domain/sunMoon/skyGeometry';
import { MAX_CHART_FONT_SCALE } from '../../theme/chart';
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

function isInPlot({ y }: SkyPoint): boolean {
  return y + DISC_SIZE / 2 <= PLOT_HEIGHT;
}

function getMarkerStyle({ x, y, altitudeDeg }: SkyPoint): ViewStyle {
  return {
    left: x - MARKER_SIZE / 2,
    top: y - MARKER_SIZE / 2,
    opacity: altitudeDeg < RISE_ALTITUDE_DEG ? 0.6 : 1,
  };
}

/** Overlays the chart with the positions of the sun and the moon at `now`. */
export default function SkyMarkers({
  viewport,
  day,
  now,
  caption,
}: SkyMarkersProps): JSX.Element {
  const sunPoint = createSkyProjection('sun', viewport)(now);
  const moonPoint = createSkyProjection('moon', viewport)(now);
  return (
    <>
      <View style={[styles.timeLine, { left: sunPoint.x }]} />
      {isInPlot(moonPoint) && (
        <View style={[styles.marker, getMarkerStyle(moonPoint)]}>
          <MoonPhaseImage
            moonPhase={day.moonPhase}
            illumination={day.illumination}
            lat={viewport.observer.lat}
            size={DISC_SIZE}
          />
        </View>
      )}
      {isInPlot(sunPoint) && (
        <View style={[styles.marker, styles.halo, getMarkerStyle(sunPoint)]}>
          <View style={styles.sun} />
        </View>
      )}
      {caption !== null && (
        <View style={styles.caption}>
          <AppText variant="badge" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
            {caption}
          </AppText>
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
