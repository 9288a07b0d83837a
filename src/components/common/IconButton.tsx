import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';
import { sizes } from '../../theme/layout';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background = 'shade',
  isDisabled,
}: IconButtonProps): JSX.Element {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
