import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon, { type IconName } from '../common/Icon';

interface ActionCardProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  /** The buttons below the message. */
  children: ReactNode;
}

export default function ActionCard({
  icon,
  iconColor,
  title,
  message,
  children,
}: ActionCardProps): JSX.Element {
  return (
    <Card aria-live="polite" style={styles.card}>
      <View style={styles.summary}>
        <Icon name={icon} color={iconColor} />
        <View style={styles.texts}>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="secondary" color="textSubtle">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  summary: { flexDirection: 'row', gap: spacing.gap },
  texts: { flex: 1, gap: 2 },
});
