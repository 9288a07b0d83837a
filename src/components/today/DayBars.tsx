import { memo, type JSX } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { getScoreColorName } from '../../theme/scoreColor';
import type { ScoreHour } from '../../types/score';
import { interpolateClamped } from '../../utils/math';

const HEIGHT = 28;
const MIN_BAR_HEIGHT = 2;

interface DayBarsProps {
  hours: readonly ScoreHour[];
  width: number;
}

/** One bar per hour. The best hours are the brightest, and an hour of legal night is a dot. */
export default memo(function DayBars({
  hours,
  width,
}: DayBarsProps): JSX.Element {
  const step = width / hours.length;
  return (
    <Svg width={width} height={HEIGHT}>
      {hours.map(({ time, score, night }, index) => {
        const height = interpolateClamped(
          score,
          [25, 100],
          [MIN_BAR_HEIGHT, HEIGHT],
        );
        return (
          <Rect
            key={time}
            transform={`translate(${index * step} ${HEIGHT - height})`}
            width={(step * 2) / 3}
            height={height}
            rx={1}
            fill={colors[night ? 'textCaption' : getScoreColorName(score)]}
            opacity={interpolateClamped(score, [72, 86], [0.5, 1])}
          />
        );
      })}
    </Svg>
  );
});
