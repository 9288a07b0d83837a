import type { JSX } from 'react';
import { Text } from 'react-native-svg';
import { colors, type ColorName } from '../../theme/colors';
import { fonts } from '../../theme/typography';

const FONT_SIZE = 12;

interface ChartLabelProps {
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor?: 'middle' | 'end';
  color?: ColorName;
}

export default function ChartLabel({
  text,
  x,
  y,
  anchor = 'middle',
  color = 'textCaption',
}: ChartLabelProps): JSX.Element {
  return (
    <Text
      transform={`translate(${x} ${y + FONT_SIZE / 3})`}
      textAnchor={anchor}
      fontFamily={fonts.medium}
      fontSize={FONT_SIZE}
      fill={colors[color]}
    >
      {text}
    </Text>
  );
}
