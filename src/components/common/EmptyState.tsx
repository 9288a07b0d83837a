import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The control for the next step. */
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): JSX.Element {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} size={34} />
      </View>
      <AppText role="heading" variant="subtitle" align="center">
        {title}
      </AppText>
      <AppText color="textSubtle" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 8, padding: 24 },
  icon: {
    alignSelf: 'center',
    marginBottom: 8,
    padding: 19,
    borderRadius: 36,
    backgroundColor: colors.surfaceRaised,
  },
  message: { marginBottom: 12 },
});
