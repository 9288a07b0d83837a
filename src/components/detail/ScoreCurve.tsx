import { useId, type JSX } from 'react';
import {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import type { PlotSpan } from '../../domain/chart/plotArea';
import type { ScoreCurvePaths } from '../../domain/chart/scoreCurve';
import { MIN_FAIR_SCORE, MIN_GOOD_SCORE } from '../../domain/scoreBand';
import { colors } from '../../theme/colors';
import { getScoreColorName } from '../../theme/scoreColor';
import { CURVE_STROKE_WIDTH, PLOT_HEIGHT } from './chartLayout';

/** The scores on both sides of each band boundary, ascending. */
const STOP_SCORES = [
  MIN_FAIR_SCORE - 1,
  MIN_FAIR_SCORE,
  MIN_GOOD_SCORE - 1,
  MIN_GOOD_SCORE,
];

/** Runs from score 0 to score 100, whatever the bounds of the path are. */
const SCORE_AXIS = {
  gradientUnits: 'userSpaceOnUse',
  x1: 0,
  y1: PLOT_HEIGHT,
  x2: 0,
  y2: 0,
} as const;

/** Includes the whole stroke at the scores 0 and 100. */
const CLIP_BOUNDS = {
  y: -CURVE_STROKE_WIDTH,
  height: PLOT_HEIGHT + 2 * CURVE_STROKE_WIDTH,
};

interface ScoreCurveProps {
  paths: ScoreCurvePaths;
  visibleSpans: readonly PlotSpan[];
}

export default function ScoreCurve({
  paths: { linePath, areaPath },
  visibleSpans,
}: ScoreCurveProps): JSX.Element {
  const lineGradientId = useId();
  const areaGradientId = useId();
  const clipPathId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={lineGradientId} {...SCORE_AXIS}>
          {STOP_SCORES.map(score => (
            <Stop
              key={score}
              offset={score / 100}
              stopColor={colors[getScoreColorName(score)]}
            />
          ))}
        </LinearGradient>
        <LinearGradient id={areaGradientId} {...SCORE_AXIS}>
          <Stop offset={0} stopColor={colors.scoreGood} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.scoreGood} stopOpacity={0.3} />
        </LinearGradient>
        <ClipPath id={clipPathId}>
          {visibleSpans.map((span, index) => (
            <Rect key={index} {...span} {...CLIP_BOUNDS} />
          ))}
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipPathId})`}>
        <Path d={areaPath} fill={`url(#${areaGradientId})`} />
        <Path
          d={linePath}
          fill="none"
          stroke={`url(#${lineGradientId})`}
          strokeWidth={CURVE_STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </G>
    </>
  );
}
