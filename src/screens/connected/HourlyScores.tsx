import { useDeferredValue, type JSX, type ReactNode } from 'react';
import DeferredContent from '../../components/common/DeferredContent';
import FactorList from '../../components/detail/FactorList';
import ScoreChartCard from '../../components/detail/ScoreChartCard';
import { useHourSelection } from '../../components/detail/useHourSelection';
import { useAppSelector } from '../../hooks/useAppStore';
import type { DayForecast } from '../../types/score';
import type { ScoreId } from '../../types/species';

interface HourlyScoresProps {
  dayForecast: DayForecast;
  scoreId: ScoreId;
  timeZone: string;
  /** Shown between the chart and the factors. A change of the hour does not render it again. */
  children: ReactNode;
}

/** The chart and the factor list, which share the selected hour. */
export default function HourlyScores({
  dayForecast,
  scoreId,
  timeZone,
  children,
}: HourlyScoresProps): JSX.Element {
  const now = useAppSelector(state => state.clock.now);
  const windUnit = useAppSelector(state => state.settings.units);
  const selection = useHourSelection(dayForecast, scoreId, now);
  // During a fast drag the factor list skips hours instead of delaying the chart's values.
  const deferredHour = useDeferredValue(selection.hour);
  return (
    <>
      <ScoreChartCard
        dayForecast={dayForecast}
        selection={selection}
        timeZone={timeZone}
        windUnit={windUnit}
        now={now}
      />
      <DeferredContent>
        {children}
        <FactorList
          hour={deferredHour}
          timeZone={timeZone}
          windUnit={windUnit}
        />
      </DeferredContent>
    </>
  );
}
