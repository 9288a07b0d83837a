import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  MAX_SPAN_DEG,
  MIN_SPAN_DEG,
  zoomCamera,
} from '../../../domain/map/camera';
import { colors } from '../../../theme/colors';
import type { Camera } from '../../../types/map';
import IconButton from '../../common/IconButton';
import { MAP_PADDING } from './mapLayout';

const ZOOM_FACTOR = 2;

export interface MapControlsProps {
  camera: Camera;
  isLocating: boolean;
  onCameraChange: (camera: Camera) => void;
  onLocate: () => void;
}

export default function MapControls({
  camera,
  isLocating,
  onCameraChange,
  onLocate,
}: MapControlsProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <IconButton
        icon="plus"
        label={t('locations.map.zoomIn')}
        background="background"
        isDisabled={camera.spanDeg <= MIN_SPAN_DEG}
        onPress={() => onCameraChange(zoomCamera(camera, ZOOM_FACTOR))}
      />
      <IconButton
        icon="minus"
        label={t('locations.map.zoomOut')}
        background="background"
        isDisabled={camera.spanDeg >= MAX_SPAN_DEG}
        onPress={() => onCameraChange(zoomCamera(camera, 1 / ZOOM_FACTOR))}
      />
      <View aria-busy={isLocating}>
        <IconButton
          icon="crosshairs-gps"
          label={t('locations.map.locate')}
          color={isLocating ? 'transparent' : 'text'}
          background="background"
          isDisabled={isLocating}
          onPress={onLocate}
        />
        {isLocating && (
          <ActivityIndicator
            color={colors.text}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: MAP_PADDING,
    bottom: MAP_PADDING,
    gap: MAP_PADDING,
  },
});
