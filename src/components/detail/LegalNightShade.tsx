import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Line, Rect } from 'react-native-svg';
import type { PlotSpan } from '../../domain/chart/plotArea';
import { colors } from '../../theme/colors';
import ChartLabel from '../common/ChartLabel';
import { CURVE_STROKE_WIDTH, PLOT_HEIGHT } from './chartLayout';

/** An upper bound of the mean character width of a chart label. */
const CHARACTER_WIDTH = 6.5;

/** Shades a legal night and draws its score of 0. */
export default function LegalNightShade(span: PlotSpan): JSX.Element {
  const { x, width } = span;
  const { t } = useTranslation();
  const label = t('detail.chart.night');
  return (
    <>
      <Rect
        testID="legal-night-shade"
        {...span}
        height={PLOT_HEIGHT}
        fill={colors.nightShade}
      />
      <Line
        x1={x}
        x2={x + width}
        y1={PLOT_HEIGHT}
        y2={PLOT_HEIGHT}
        stroke={colors.info}
        strokeWidth={CURVE_STROKE_WIDTH}
      />
      {width >= label.length * CHARACTER_WIDTH && (
        <ChartLabel
          text={label}
          x={x + width / 2}
          y={PLOT_HEIGHT * 0.45}
          color="info"
        />
      )}
    </>
  );
}
