import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CHART_FONT_SCALE } from '../../theme/chart';
import type { ColorName } from '../../theme/colors';
import { fonts } from '../../theme/typography';
import AppText from './AppText';

/** Wider than each label, so that `textAlign` positions the text without a measurement. */
const BOX_WIDTH = 80;

interface ChartLabelProps {
  text: string;
  /** The centre or the right edge of the text, as `align` says. */
  x: number;
  /** The vertical centre of the text. */
  y: number;
  align?: 'center' | 'right';
  color?: ColorName;
}

/** `x` and `y` are relative to the parent view. */
export default function ChartLabel({
  text,
  x,
  y,
  align = 'center',
  color = 'textCaption',
}: ChartLabelProps): JSX.Element {
  const left = x - (align === 'center' ? BOX_WIDTH / 2 : BOX_WIDTH);
  return (
    <AppText
      variant="badge"
      color={color}
      align={align}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      style={[styles.label, { left, top: y }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: BOX_WIDTH,
    transform: [{ translateY: '-50%' }],
    fontFamily: fonts.medium,
    fontVariant: ['proportional-nums'],
  },
});
