import type { JSX } from 'react';
import { TextWidget } from 'react-native-android-widget';
import type { WidgetIcon } from '../types/widget';
import { getWidgetGlyph, ICON_FONT } from './getWidgetGlyph';

interface WidgetGlyphProps {
  icon: WidgetIcon;
  size: number;
}

/** Uses TextWidget, because IconWidget always follows the system's font scale. */
export default function WidgetGlyph({
  icon,
  size,
}: WidgetGlyphProps): JSX.Element {
  const { character, color } = getWidgetGlyph(icon);
  return (
    <TextWidget
      text={character}
      allowFontScaling={false}
      style={{ fontFamily: ICON_FONT, fontSize: size, color }}
    />
  );
}
