import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeYearlySaving } from '../../domain/billing/plans';
import { radii, sizes } from '../../theme/layout';
import type { Plan } from '../../types/billing';
import { useUiServices } from '../common/UiServicesContext';
import PlanOption from './PlanOption';

interface PlanPickerProps {
  /** Null shows the loading state. */
  plans: readonly Plan[] | null;
  selectedPlan: Plan | undefined;
  /** Disables every plan but `selectedPlan`. */
  isSelectionFixed: boolean;
  onSelect: (plan: Plan) => void;
}

export default function PlanPicker({
  plans,
  selectedPlan,
  isSelectionFixed,
  onSelect,
}: PlanPickerProps): JSX.Element {
  const { t } = useTranslation();
  const { haptics, Skeleton } = useUiServices();

  function selectPlan(plan: Plan): void {
    haptics.triggerSelection();
    onSelect(plan);
  }

  if (!plans) {
    return (
      <View accessible role="progressbar" aria-label={t('paywall.loading')}>
        <Skeleton>
          <View style={styles.list}>
            <View style={styles.skeletonOption} />
            <View style={styles.skeletonOption} />
          </View>
        </Skeleton>
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.list}>
      {plans.map(plan => (
        <PlanOption
          key={plan.productId}
          plan={plan}
          saving={plan.period === 'yearly' ? computeYearlySaving(plans) : null}
          isSelected={plan === selectedPlan}
          isDisabled={isSelectionFixed && plan !== selectedPlan}
          onPress={() => selectPlan(plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  skeletonOption: { height: sizes.row, borderRadius: radii.card },
});
