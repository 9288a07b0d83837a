import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getCanvasBounds } from '../../../domain/map/buildViewport';
import {
  MAX_SPAN_DEG,
  MIN_SPAN_DEG,
  panCamera,
  zoomCamera,
} from '../../../domain/map/camera';
import type { Camera, Point, Size } from '../../../types/map';

/** Below the distance at which the surrounding scroll view takes a drag, in points. */
const MIN_DRAG_DISTANCE = 4;

interface MapGestureLayerProps {
  camera: Camera;
  size: Size;
  onCameraChange: (camera: Camera) => void;
  children: ReactNode;
}

/**
 * Transforms `children` on the UI thread during a drag or a pinch, and reports the camera at its
 * end. The parent keys this by camera, so the transform resets in the commit that draws the new map.
 */
export default function MapGestureLayer({
  camera,
  size,
  onCameraChange,
  children,
}: MapGestureLayerProps): JSX.Element {
  const translation = useSharedValue<Point>({ x: 0, y: 0 });
  const scale = useSharedValue(1);
  const { x: left, y: top, width, height } = getCanvasBounds(size);
  const minScale = camera.spanDeg / MAX_SPAN_DEG;
  const maxScale = camera.spanDeg / MIN_SPAN_DEG;

  function finishGesture(offset: Point, factor: number): void {
    const hasMoved = offset.x !== 0 || offset.y !== 0;
    if (hasMoved || factor !== 1) {
      const moved = hasMoved ? panCamera(camera, offset, size) : camera;
      onCameraChange(zoomCamera(moved, factor));
    }
  }

  const pan = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      // A pinch zooms around the pin and does not move it, even if one finger lifts late.
      if (numberOfPointers === 1 && scale.get() === 1) {
        const { x, y } = translation.get();
        translation.set({ x: x + changeX, y: y + changeY });
      }
    })
    // The pan is finalized when the last finger lifts, also after a pinch alone.
    .onFinalize(() => {
      scheduleOnRN(finishGesture, translation.get(), scale.get());
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, minScale, maxScale));
  });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: translation.get().x },
      { translateY: translation.get().y },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[{ left, top, width, height }, transformStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
