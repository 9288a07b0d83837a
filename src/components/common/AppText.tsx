import type { JSX } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';
import {
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export default function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): JSX.Element {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        variantStyles[variant],
        colorStyles[color],
        align && styles[align],
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const variantStyles = StyleSheet.create(typography);

const colorStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
