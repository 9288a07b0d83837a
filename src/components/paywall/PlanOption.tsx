import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../domain/format/formatNumber';
import { sizes } from '../../theme/layout';
import type { Plan } from '../../types/billing';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import { useIsCompactLayout } from '../common/useIsCompactLayout';

interface PlanOptionProps {
  plan: Plan;
  /** A fraction from 0 to 1. Null shows no badge. */
  saving: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export default function PlanOption({
  plan,
  saving,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): JSX.Element {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const name = t(`paywall.${plan.period}.name`);
  const price = t(`paywall.${plan.period}.price`, { price: plan.price });
  const savingLabel =
    saving === null
      ? null
      : t('paywall.saving', { percent: formatPercent(t, saving) });
  return (
    <Touchable
      role="radio"
      aria-label={[name, price, savingLabel].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Card isHighlighted={isSelected} style={styles.card}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'accent' : 'textCaption'}
        />
        <View style={[styles.texts, !isCompact && styles.textRow]}>
          <View style={styles.name}>
            <AppText variant="headline">{name}</AppText>
            {savingLabel !== null && (
              <Badge label={savingLabel} isHighlighted />
            )}
          </View>
          <AppText variant="headline">{price}</AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
  // A price that does not fit beside the name wraps below it.
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
