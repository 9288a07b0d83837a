import { useCallback, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';
import type { ScoreChartGeometry } from '../../domain/chart/scoreChart';
import { formatScoreHourLabel } from '../../domain/format/formatScoreHour';
import type { ScoreHour } from '../../types/score';
import { useUiServices } from '../common/UiServicesContext';
import ChartCursor from './ChartCursor';
import { CHART_HEIGHT, PLOT_INSETS } from './chartLayout';
import CurrentTimeMarker from './CurrentTimeMarker';
import { getHourColorName } from './hourColor';
import ScorePlot from './ScorePlot';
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
        <View style={styles.layers}>
          <Svg
            width={PLOT_INSETS.left + area.width + PLOT_INSETS.right}
            height={CHART_HEIGHT}
          >
            <G transform={`translate(${PLOT_INSETS.left} ${PLOT_INSETS.top})`}>
              <ScorePlot geometry={geometry} timeZone={timeZone} />
              <CurrentTimeMarker area={area} now={now} />
            </G>
          </Svg>
          <ChartCursor
            hourPoints={hourPoints}
            hourIndex={cursorIndex}
            color={getHourColorName(selectedHour)}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  layers: { pointerEvents: 'none' },
});
