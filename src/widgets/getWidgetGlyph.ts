import codePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { colors } from '../theme/colors';
import type { WidgetIcon } from '../types/widget';

export const ICON_FONT = 'MaterialDesignIcons';

const GLYPHS = {
  morning: { name: 'weather-sunset-up', color: colors.sun },
  evening: { name: 'weather-sunset-down', color: colors.sun },
  night: { name: 'weather-night', color: colors.info },
  thunderstorm: { name: 'weather-lightning', color: colors.error },
  gusts: { name: 'weather-windy', color: colors.error },
  fog: { name: 'weather-fog', color: colors.scoreFair },
  stale: { name: 'clock-outline', color: colors.textCaption },
  lock: { name: 'lock-outline', color: colors.accent },
  location: { name: 'map-marker-outline', color: colors.accent },
} as const;

interface Glyph {
  /** A character of `ICON_FONT`. */
  character: string;
  color: `#${string}`;
}

export function getWidgetGlyph(icon: WidgetIcon): Glyph {
  const { name, color } = GLYPHS[icon];
  return { character: String.fromCodePoint(codePoints[name]), color };
}
