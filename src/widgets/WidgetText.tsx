import type { JSX } from 'react';
import { TextWidget } from 'react-native-android-widget';
import { colors } from '../theme/colors';
import { fonts } from '../theme/typography';

const TEXT_STYLES = {
  headline: { fontFamily: fonts.semiBold, fontSize: 16, color: colors.text },
  title: { fontFamily: fonts.semiBold, fontSize: 13, color: colors.text },
  body: { fontFamily: fonts.regular, fontSize: 13, color: colors.textSubtle },
  caption: {
    fontFamily: fonts.regular,
    fontSize: 13,
    color: colors.textCaption,
  },
  note: { fontFamily: fonts.regular, fontSize: 11, color: colors.textSubtle },
} as const;

interface WidgetTextProps {
  text: string;
  variant: keyof typeof TEXT_STYLES;
  scale?: number;
  maxLines?: number;
}

/** Ignores the system's font scale, because a widget cannot grow or scroll. */
export default function WidgetText({
  text,
  variant,
  scale = 1,
  maxLines = 1,
}: WidgetTextProps): JSX.Element {
  const style = TEXT_STYLES[variant];
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ ...style, fontSize: style.fontSize * scale }}
    />
  );
}
