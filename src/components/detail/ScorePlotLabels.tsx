import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { convertScoreToY } from '../../domain/chart/plotArea';
import type { ScoreChartGeometry } from '../../domain/chart/scoreChart';
import { clampValue } from '../../utils/math';
import ChartLabel from '../common/ChartLabel';
import HourAxisLabels from '../common/HourAxisLabels';
import { useChartFontScale } from '../common/useChartFontScale';
import { GRID_SCORES, PLOT_INSETS } from './chartLayout';

/** An upper bound of the mean character width of a label, at a font scale of 1. */
const CHARACTER_WIDTH = 6.5;
/** Keeps the label of the current time clear of the score labels and the card's edge around midnight. */
const CURRENT_TIME_LABEL_MARGIN = 6;

interface ScorePlotLabelsProps {
  geometry: ScoreChartGeometry;
  timeZone: string;
  /** Null when the chart's date is not today. */
  currentTimeX: number | null;
}

export default memo(function ScorePlotLabels({
  geometry: { area, legalNightSpans },
  timeZone,
  currentTimeX,
}: ScorePlotLabelsProps): JSX.Element {
  const { t } = useTranslation();
  const fontScale = useChartFontScale();
  const nightLabel = t('detail.chart.night');
  const nightLabelWidth = nightLabel.length * CHARACTER_WIDTH * fontScale;
  return (
    <View aria-hidden style={styles.plotArea}>
      {GRID_SCORES.map(score => (
        <ChartLabel
          key={score}
          text={String(score)}
          x={-8}
          y={convertScoreToY(score, area.height)}
          align="right"
        />
      ))}
      <HourAxisLabels axis={area} timeZone={timeZone} y={area.height + 16} />
      {legalNightSpans
        .filter(span => span.width >= nightLabelWidth)
        .map(({ x, width }) => (
          <ChartLabel
            key={x}
            text={nightLabel}
            x={x + width / 2}
            y={area.height * 0.45}
            color="info"
          />
        ))}
      {currentTimeX !== null && (
        <ChartLabel
          text={t('detail.chart.now')}
          x={clampValue(
            currentTimeX,
            CURRENT_TIME_LABEL_MARGIN,
            area.width - CURRENT_TIME_LABEL_MARGIN,
          )}
          y={-15}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  plotArea: { position: 'absolute', ...PLOT_INSETS },
});
