import type { JSX } from 'react';
import {
  convertTimeToX,
  getTickStepHours,
  listHourTicks,
  type TimeAxis,
} from '../../domain/chart/hourAxis';
import ChartLabel from './ChartLabel';
import { useChartFontScale } from './useChartFontScale';

interface HourAxisLabelsProps {
  axis: TimeAxis;
  timeZone: string;
  /** The vertical centre of the labels. */
  y: number;
  /** For a chart without a left margin, which would clip that label. */
  isMidnightHidden?: boolean;
}

export default function HourAxisLabels({
  axis,
  timeZone,
  y,
  isMidnightHidden,
}: HourAxisLabelsProps): JSX.Element {
  const stepHours = getTickStepHours(axis.width, useChartFontScale());
  const ticks = listHourTicks(timeZone, axis.range, stepHours).filter(
    ({ time }) => !isMidnightHidden || time > axis.range.start,
  );
  return (
    <>
      {ticks.map(({ time, label }) => (
        <ChartLabel
          key={time}
          text={label}
          x={convertTimeToX(time, axis)}
          y={y}
        />
      ))}
    </>
  );
}
