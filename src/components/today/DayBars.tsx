import { memo, type JSX } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { getScoreColorName } from '../../theme/scoreColor';
import type { ScoreHour } from '../../types/score';
import { interpolateClamped } from '../../utils/math';

const HEIGHT = 28;
/** A line of length 0 has no caps on some platforms. */
const MIN_LINE_LENGTH = 0.1;
const MIN_OPAQUE_SCORE = 83;
const MIN_MEDIUM_OPACITY_SCORE = 76;

interface DayBarsProps {
  hours: readonly ScoreHour[];
  width: number;
}

interface BarPath {
  d: string;
  stroke: string;
  strokeOpacity: number;
}

function getBarOpacity(score: number): number {
  if (score >= MIN_OPAQUE_SCORE) {
    return 1;
  }
  return score >= MIN_MEDIUM_OPACITY_SCORE ? 0.75 : 0.5;
}

/** Each SVG element is a native view, so the bars of one colour and opacity share a path. */
function buildBarPaths(
  hours: readonly ScoreHour[],
  hourWidth: number,
  barWidth: number,
): BarPath[] {
  const pathsByStyle = new Map<string, BarPath>();
  hours.forEach(({ score, night }, index) => {
    const stroke = colors[night ? 'textCaption' : getScoreColorName(score)];
    const strokeOpacity = getBarOpacity(score);
    const styleKey = `${stroke} ${strokeOpacity}`;
    const path = pathsByStyle.get(styleKey) ?? { d: '', stroke, strokeOpacity };
    const lineLength = interpolateClamped(
      score,
      [25, 100],
      [MIN_LINE_LENGTH, HEIGHT - barWidth],
    );
    path.d += `M${(index + 0.5) * hourWidth} ${HEIGHT - barWidth / 2}v${-lineLength}`;
    pathsByStyle.set(styleKey, path);
  });
  return [...pathsByStyle.values()];
}

/** One bar per hour. The best hours are the brightest, and an hour of legal night is a dot. */
export default memo(function DayBars({
  hours,
  width,
}: DayBarsProps): JSX.Element {
  const hourWidth = width / hours.length;
  const barWidth = (hourWidth * 2) / 3;
  return (
    <Svg width={width} height={HEIGHT}>
      {buildBarPaths(hours, hourWidth, barWidth).map((path, index) => (
        <Path
          key={index}
          fill="none"
          strokeWidth={barWidth}
          strokeLinecap="round"
          {...path}
        />
      ))}
    </Svg>
  );
});
