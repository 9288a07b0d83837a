import { useEffect, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findNearestIndex } from '../../domain/chart/hourSelection';
import type { PlotPoint } from '../../domain/chart/plotArea';
import { PLOT_INSETS } from './chartLayout';

/** The movement, in points, after which a touch is a scrub (horizontal) or a scroll (vertical). */
const TOUCH_SLOP = 8;

interface ScrubGesture {
  gesture: ComposedGesture;
  /** Changes on the UI thread, ahead of `selectedIndex`. */
  cursorIndex: SharedValue<number>;
}

/** Selects the hour nearest to a tap or a horizontal drag. Calls `onSelect` only when the hour changes. */
export function useScrubGesture(
  hourPoints: readonly PlotPoint[],
  selectedIndex: number,
  onSelect: (hourIndex: number) => void,
): ScrubGesture {
  const cursorIndex = useSharedValue(selectedIndex);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    // During a drag `selectedIndex` lags behind, and would move the cursor backwards.
    if (!isDragging.get()) {
      cursorIndex.set(selectedIndex);
    }
  }, [cursorIndex, isDragging, selectedIndex]);

  const gesture = useMemo(() => {
    const hourPositions = hourPoints.map(point => PLOT_INSETS.left + point.x);

    const selectNearestHour = ({ x }: { x: number }): void => {
      'worklet';
      const hourIndex = findNearestIndex(hourPositions, x);
      if (hourIndex !== cursorIndex.get()) {
        cursorIndex.set(hourIndex);
        scheduleOnRN(onSelect, hourIndex);
      }
    };

    const pan = Gesture.Pan()
      .withTestId('chart-pan')
      .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
      .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
      .onStart(event => {
        isDragging.set(true);
        selectNearestHour(event);
      })
      .onUpdate(selectNearestHour)
      .onFinalize(() => isDragging.set(false));
    const tap = Gesture.Tap()
      .maxDistance(TOUCH_SLOP)
      .onStart(selectNearestHour);
    return Gesture.Race(pan, tap);
  }, [cursorIndex, hourPoints, isDragging, onSelect]);

  return { gesture, cursorIndex };
}
