import { useMemo, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { buildScoreChart } from '../../domain/chart/scoreChart';
import type { DayForecast } from '../../types/score';
import type { WindUnit } from '../../types/settings';
import Card from '../common/Card';
import { useCardInnerWidth } from '../common/useCardInnerWidth';
import { PLOT_HEIGHT, PLOT_INSETS } from './chartLayout';
import ChartLegend from './ChartLegend';
import HourCaption from './HourCaption';
import HourStepper from './HourStepper';
import ScoreChart from './ScoreChart';
import SunTimeLabels from './SunTimeLabels';
import type { HourSelection } from './useHourSelection';

interface ScoreChartCardProps {
  dayForecast: DayForecast;
  selection: HourSelection;
  timeZone: string;
  windUnit: WindUnit;
  now: number;
}

export default function ScoreChartCard({
  dayForecast,
  selection: { index, hour, weather, selectIndex },
  timeZone,
  windUnit,
  now,
}: ScoreChartCardProps): JSX.Element {
  const plotWidth = useCardInnerWidth() - PLOT_INSETS.left - PLOT_INSETS.right;
  const geometry = useMemo(
    () =>
      buildScoreChart(dayForecast, hour.speciesId, {
        width: plotWidth,
        height: PLOT_HEIGHT,
      }),
    [dayForecast, hour.speciesId, plotWidth],
  );

  return (
    <Card style={styles.card}>
      <HourStepper
        hour={hour}
        hourCount={geometry.hourPoints.length}
        selectedIndex={index}
        timeZone={timeZone}
        onSelect={selectIndex}
      />
      <HourCaption
        hour={hour}
        weather={weather}
        timeZone={timeZone}
        windUnit={windUnit}
      />
      <ScoreChart
        geometry={geometry}
        timeZone={timeZone}
        now={now}
        selectedHour={hour}
        selectedIndex={index}
        onSelect={selectIndex}
      />
      <SunTimeLabels
        astro={dayForecast.astro}
        axis={geometry.area}
        timeZone={timeZone}
      />
      <ChartLegend geometry={geometry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: 8, paddingBottom: 12 },
});
