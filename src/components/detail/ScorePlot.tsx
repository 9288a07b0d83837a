import { memo, type JSX } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { convertScoreToY } from '../../domain/chart/plotArea';
import type { ScoreChartGeometry } from '../../domain/chart/scoreChart';
import { buildBarsPath, buildLinesPath } from '../../domain/chart/shapePaths';
import { colors } from '../../theme/colors';
import {
  CHART_HEIGHT,
  CURVE_STROKE_WIDTH,
  GRID_SCORES,
  PLOT_INSETS,
} from './chartLayout';
import ScoreCurve from './ScoreCurve';

interface ScorePlotProps {
  geometry: ScoreChartGeometry;
  /** Null when the chart's date is not today. */
  currentTimeX: number | null;
}

/** The shapes of the chart. None depends on the selected hour, so a drag does not redraw them. */
export default memo(function ScorePlot({
  geometry,
  currentTimeX,
}: ScorePlotProps): JSX.Element {
  const { width, height } = geometry.area;
  const gridPath = GRID_SCORES.map(score =>
    buildLinesPath([{ x: 0, width }], convertScoreToY(score, height)),
  ).join('');
  return (
    <Svg
      width={PLOT_INSETS.left + width + PLOT_INSETS.right}
      height={CHART_HEIGHT}
    >
      <G transform={`translate(${PLOT_INSETS.left} ${PLOT_INSETS.top})`}>
        {geometry.windowSpans.map((span, index) => (
          <Rect key={index} {...span} height={height} fill={colors.highlight} />
        ))}
        {geometry.legalNightSpans.map((span, index) => (
          <Rect
            key={index}
            testID="legal-night-shade"
            {...span}
            height={height}
            fill={colors.nightShade}
          />
        ))}
        <Path
          d={buildLinesPath(geometry.legalNightSpans, height)}
          stroke={colors.info}
          strokeWidth={CURVE_STROKE_WIDTH}
        />
        <Path d={gridPath} stroke={colors.track} />
        <Path
          d={buildBarsPath(geometry.precipitationBars)}
          fill={colors.info}
          fillOpacity={0.75}
        />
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
        {currentTimeX !== null && (
          <Line
            x1={currentTimeX}
            x2={currentTimeX}
            y1={-4}
            y2={height}
            stroke={colors.textCaption}
            strokeDasharray={[2, 4]}
          />
        )}
      </G>
    </Svg>
  );
});
