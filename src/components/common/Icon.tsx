import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { JSX } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the surrounding control or text carries the accessibility label. */
export default function Icon({
  name,
  size = 24,
  color = 'accent',
  style,
}: IconProps): JSX.Element {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
