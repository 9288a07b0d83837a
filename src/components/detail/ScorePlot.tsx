import { memo, type JSX } from 'react';
import { Circle, Rect } from 'react-native-svg';
import type { ScoreChartGeometry } from '../../domain/chart/scoreChart';
import { colors } from '../../theme/colors';
import ChartAxes from './ChartAxes';
import LegalNightShade from './LegalNightShade';
import ScoreCurve from './ScoreCurve';

interface ScorePlotProps {
  geometry: ScoreChartGeometry;
  timeZone: string;
}

/** The layers of the chart that depend neither on the selected hour nor on the current time. */
export default memo(function ScorePlot({
  geometry,
  timeZone,
}: ScorePlotProps): JSX.Element {
  return (
    <>
      {geometry.windowSpans.map((span, index) => (
        <Rect
          key={index}
          {...span}
          height={geometry.area.height}
          fill={colors.highlight}
        />
      ))}
      {geometry.legalNightSpans.map((span, index) => (
        <LegalNightShade key={index} {...span} />
      ))}
      <ChartAxes area={geometry.area} timeZone={timeZone} />
      {geometry.precipitationBars.map((bar, index) => (
        <Rect key={index} {...bar} rx={1.5} fill={colors.info} opacity={0.75} />
      ))}
      <ScoreCurve paths={geometry.curve} visibleSpans={geometry.curveSpans} />
      {geometry.sunEventPoints.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={3.5}
          fill={colors.sun}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
});
