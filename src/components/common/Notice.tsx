import type { JSX, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import AppText from './AppText';
import Card from './Card';
import Icon, { type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  iconColor?: ColorName;
  message: string;
  /** Trailing controls. */
  children?: ReactNode;
}

export default function Notice({
  icon,
  iconColor = 'sun',
  message,
  children,
}: NoticeProps): JSX.Element {
  return (
    <Card aria-live="polite" style={styles.card}>
      <Icon name={icon} size={20} color={iconColor} />
      <AppText variant="secondary" color="textSubtle" style={styles.message}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: 4,
  },
  message: { flex: 1, paddingHorizontal: 10, paddingVertical: 12 },
});
