import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import PremiumCard from '../common/PremiumCard';
import { useIsCompactLayout } from '../common/useIsCompactLayout';

interface BestOfWeekMessageProps {
  title: string;
  message: string;
  /** The control for the next step. */
  children?: ReactNode;
}

/** Replaces `BestOfWeekCard` when there is no window to show. */
export default function BestOfWeekMessage({
  title,
  message,
  children,
}: BestOfWeekMessageProps): JSX.Element {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <PremiumCard style={styles.card}>
      <AppText variant="overline" color="accent">
        {t('week.best.label')}
      </AppText>
      <AppText role="heading" variant={isCompact ? 'subtitle' : 'title'}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSubtle">
        {message}
      </AppText>
      {children && <View style={styles.action}>{children}</View>}
    </PremiumCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: spacing.screen },
  action: { marginTop: 10 },
});
