import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { typography, type TextVariant } from '../../theme/typography';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface IconTextProps {
  icon: IconName;
  text: string;
  color: ColorName;
  iconColor?: ColorName;
  variant?: TextVariant;
}

export default function IconText({
  icon,
  text,
  color,
  iconColor = color,
  variant = 'caption',
}: IconTextProps): JSX.Element {
  return (
    <View style={styles.row}>
      <Icon
        name={icon}
        size={typography[variant].fontSize + 2}
        color={iconColor}
      />
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
