import type { JSX } from 'react';
import {
  convertTimeToX,
  listHourTicks,
  type TimeAxis,
} from '../../domain/chart/hourAxis';
import ChartLabel from './ChartLabel';

const TICK_STEP_HOURS = 3;

interface HourAxisLabelsProps {
  axis: TimeAxis;
  timeZone: string;
  /** The vertical centre of the labels. */
  y: number;
  /** For a chart without a left margin, which would clip that label. */
  isMidnightHidden?: boolean;
}

/** The SVG labels of every third local hour. */
export default function HourAxisLabels({
  axis,
  timeZone,
  y,
  isMidnightHidden,
}: HourAxisLabelsProps): JSX.Element {
  const ticks = listHourTicks(timeZone, axis.range, TICK_STEP_HOURS).filter(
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
