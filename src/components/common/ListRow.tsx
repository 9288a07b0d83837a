import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/layout';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** The trailing value or control. */
  children?: ReactNode;
}

export default function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  children,
}: ListRowProps): JSX.Element {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={22} color={iconColor} />}
      <View style={styles.texts}>
        <AppText variant="headline">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textCaption">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
});
