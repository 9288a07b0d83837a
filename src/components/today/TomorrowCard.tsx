import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import PremiumCard from '../common/PremiumCard';
import Touchable from '../common/Touchable';

interface TomorrowCardProps {
  ring: ReactNode;
  subtitle: string;
  /** The screen-reader texts of `ring` and `children`. Null entries are skipped. */
  detailLabels?: readonly (string | null)[];
  onPress: () => void;
  /** Notes below the subtitle. */
  children?: ReactNode;
}

export default function TomorrowCard({
  ring,
  subtitle,
  detailLabels = [],
  onPress,
  children,
}: TomorrowCardProps): JSX.Element {
  const { t } = useTranslation();
  const title = t('today.tomorrow.title');
  const label = [title, subtitle, ...detailLabels]
    .filter(part => part !== null)
    .join(', ');
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <PremiumCard style={styles.card}>
        {ring}
        <View style={styles.texts}>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="secondary" color="textSubtle">
            {subtitle}
          </AppText>
          {children}
        </View>
        <Icon name="chevron-right" />
      </PremiumCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: 12,
    paddingRight: 6,
  },
  texts: { flex: 1, gap: 1 },
});
