import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import PremiumCard from '../common/PremiumCard';
import Touchable from '../common/Touchable';

interface SubscriptionCardProps {
  role: 'button' | 'link';
  description: string;
  actionLabel: string;
  onPress: () => void;
}

export default function SubscriptionCard({
  role,
  description,
  actionLabel,
  onPress,
}: SubscriptionCardProps): JSX.Element {
  const { t } = useTranslation();
  const title = t('common.premiumName');
  return (
    <Touchable
      role={role}
      aria-label={`${title}, ${description}, ${actionLabel}`}
      onPress={onPress}
    >
      <PremiumCard style={styles.card}>
        <AppIcon size={48} />
        <View style={styles.content}>
          <View style={styles.texts}>
            <AppText variant="headline">{title}</AppText>
            <AppText variant="secondary" color="textSubtle">
              {description}
            </AppText>
          </View>
          <AppText variant="headline" color="sun">
            {actionLabel}
          </AppText>
        </View>
      </PremiumCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  texts: { flexShrink: 1 },
});
