import { useDeferredValue, useMemo, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildViewport } from '../../../domain/map/buildViewport';
import { formatPositionCaption } from '../../../domain/map/formatPositionCaption';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/layout';
import { mapColors } from '../../../theme/mapColors';
import type { MapData } from '../../../types/map';
import AppText from '../../common/AppText';
import MapCanvas from './MapCanvas';
import MapControls, { type MapControlsProps } from './MapControls';
import MapGestureLayer from './MapGestureLayer';
import { CONTROLS_SIZE, listObstacles, MAP_PADDING } from './mapLayout';
import MapPin from './MapPin';

interface PinMapProps extends MapControlsProps {
  mapData: MapData;
  hasPosition: boolean;
}

/** An offline map that moves under a fixed pin. */
export default function PinMap({
  mapData,
  hasPosition,
  ...controlsProps
}: PinMapProps): JSX.Element {
  const { camera, onCameraChange } = controlsProps;
  const { t } = useTranslation();
  const [measuredSize, setMeasuredSize] = useState({ width: 0, height: 0 });
  // The keyboard resizes the map in each frame. Only the first size is drawn without deferral.
  const deferredSize = useDeferredValue(measuredSize);
  const size = deferredSize.width > 0 ? deferredSize : measuredSize;
  const [captionHeight, setCaptionHeight] = useState(0);
  const viewport = useMemo(
    () =>
      size.width > 0
        ? buildViewport(
            mapData,
            camera,
            size,
            listObstacles(size, captionHeight),
          )
        : null,
    [mapData, camera, size, captionHeight],
  );
  const caption = useMemo(
    () =>
      hasPosition
        ? (formatPositionCaption(t, mapData, camera) ??
          t('locations.map.noTown'))
        : t('locations.map.hint'),
    [t, mapData, camera, hasPosition],
  );

  return (
    <View
      style={styles.map}
      onLayout={event => setMeasuredSize(event.nativeEvent.layout)}
    >
      <View
        accessible
        role="img"
        aria-label={t('locations.map.label')}
        style={StyleSheet.absoluteFill}
      >
        {viewport && (
          <>
            <MapGestureLayer
              key={[camera.lat, camera.lon, camera.spanDeg].join()}
              camera={camera}
              size={size}
              onCameraChange={onCameraChange}
            >
              <MapCanvas viewport={viewport} size={size} />
            </MapGestureLayer>
            <MapPin
              size={size}
              rings={viewport.rings}
              hasPosition={hasPosition}
            />
          </>
        )}
      </View>
      <View
        style={styles.caption}
        onLayout={event => setCaptionHeight(event.nativeEvent.layout.height)}
      >
        <AppText aria-live="polite" variant="label">
          {caption}
        </AppText>
      </View>
      <MapControls {...controlsProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    flexGrow: 1,
    minHeight: CONTROLS_SIZE.height + MAP_PADDING,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    borderRadius: radii.card,
    backgroundColor: mapColors.water,
    overflow: 'hidden',
  },
  caption: {
    margin: MAP_PADDING,
    marginRight: CONTROLS_SIZE.width + MAP_PADDING,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.badge,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
