import { useCallback, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { convertTimeToX } from '../../domain/chart/hourAxis';
import type { ScoreChartGeometry } from '../../domain/chart/scoreChart';
import { formatScoreHourLabel } from '../../domain/format/formatScoreHour';
import type { ScoreHour } from '../../types/score';
import { isInRange } from '../../utils/timeRange';
import { useUiServices } from '../common/UiServicesContext';
import ChartCursor from './ChartCursor';
import { CHART_HEIGHT } from './chartLayout';
import { getHourColorName } from './hourColor';
import ScorePlot from './ScorePlot';
import ScorePlotLabels from './ScorePlotLabels';
import { useScrubGesture } from './useScrubGesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScoreChartProps {
  geometry: ScoreChartGeometry;
  timeZone: string;
  now: number;
  selectedHour: ScoreHour;
  selectedIndex: number;
  onSelect: (hourIndex: number) => void;
}

export default function ScoreChart({
  geometry,
  timeZone,
  now,
  selectedHour,
  selectedIndex,
  onSelect,
}: ScoreChartProps): JSX.Element {
  const { t } = useTranslation();
  const { haptics } = useUiServices();
  const { area, hourPoints } = geometry;
  // Rounded, so that most minute ticks do not render the plot again.
  const currentTimeX = isInRange(now, area.range)
    ? Math.round(convertTimeToX(now, area))
    : null;
  const handleScrub = useCallback(
    (hourIndex: number) => {
      haptics.triggerSelection();
      onSelect(hourIndex);
    },
    [haptics, onSelect],
  );
  const { gesture, cursorIndex } = useScrubGesture(
    hourPoints,
    selectedIndex,
    handleScrub,
  );

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    onSelect(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // `role="slider"` does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={t('detail.chart.label')}
        aria-valuetext={formatScoreHourLabel(t, timeZone, selectedHour)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
        style={styles.chart}
      >
        <ScorePlot geometry={geometry} currentTimeX={currentTimeX} />
        <ScorePlotLabels
          geometry={geometry}
          timeZone={timeZone}
          currentTimeX={currentTimeX}
        />
        <ChartCursor
          hourPoints={hourPoints}
          hourIndex={cursorIndex}
          color={getHourColorName(selectedHour)}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
});
