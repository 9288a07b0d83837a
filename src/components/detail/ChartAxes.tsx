import { Fragment, type JSX } from 'react';
import { Line } from 'react-native-svg';
import { convertScoreToY, type PlotArea } from '../../domain/chart/plotArea';
import { MIN_FAIR_SCORE, MIN_GOOD_SCORE } from '../../domain/scoreBand';
import { colors } from '../../theme/colors';
import ChartLabel from '../common/ChartLabel';
import HourAxisLabels from '../common/HourAxisLabels';

const GRID_SCORES = [0, MIN_FAIR_SCORE, MIN_GOOD_SCORE, 100];

interface ChartAxesProps {
  area: PlotArea;
  timeZone: string;
}

export default function ChartAxes({
  area,
  timeZone,
}: ChartAxesProps): JSX.Element {
  return (
    <>
      {GRID_SCORES.map(score => {
        const y = convertScoreToY(score, area.height);
        return (
          <Fragment key={score}>
            <Line x1={0} x2={area.width} y1={y} y2={y} stroke={colors.track} />
            <ChartLabel text={String(score)} x={-8} y={y} anchor="end" />
          </Fragment>
        );
      })}
      <HourAxisLabels axis={area} timeZone={timeZone} y={area.height + 17} />
    </>
  );
}
