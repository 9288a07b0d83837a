import { Fragment, type JSX } from 'react';
import { Line } from 'react-native-svg';
import { convertTimeToX, listHourTicks } from '../../domain/chart/hourAxis';
import { convertScoreToY, type PlotArea } from '../../domain/chart/plotArea';
import { MIN_FAIR_SCORE, MIN_GOOD_SCORE } from '../../domain/scoreBand';
import { colors } from '../../theme/colors';
import ChartLabel from './ChartLabel';

const GRID_SCORES = [0, MIN_FAIR_SCORE, MIN_GOOD_SCORE, 100];
const TICK_STEP_HOURS = 3;

interface ChartAxesProps {
  area: PlotArea;
  timeZone: string;
}

export default function ChartAxes({
  area: { range, width, height },
  timeZone,
}: ChartAxesProps): JSX.Element {
  return (
    <>
      {GRID_SCORES.map(score => {
        const y = convertScoreToY(score, height);
        return (
          <Fragment key={score}>
            <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.track} />
            <ChartLabel text={String(score)} x={-8} y={y} anchor="end" />
          </Fragment>
        );
      })}
      {listHourTicks(timeZone, range, TICK_STEP_HOURS).map(
        ({ time, label }) => (
          <ChartLabel
            key={time}
            text={label}
            x={convertTimeToX(time, range, width)}
            y={height + 17}
          />
        ),
      )}
    </>
  );
}
