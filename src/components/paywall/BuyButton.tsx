import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../types/billing';
import Button from '../common/Button';

interface BuyButtonProps {
  /** Undefined while the plans load. */
  plan: Plan | undefined;
  isBuying: boolean;
  isDisabled: boolean;
  onBuy: (plan: Plan) => void;
}

export default function BuyButton({
  plan,
  isBuying,
  isDisabled,
  onBuy,
}: BuyButtonProps): JSX.Element {
  const { t } = useTranslation();
  const idleLabel = plan
    ? t(`paywall.${plan.period}.buy`, { price: plan.price })
    : t('paywall.loading');
  return (
    <Button
      label={isBuying ? t('paywall.buying') : idleLabel}
      isBusy={isBuying}
      isDisabled={isDisabled || !plan}
      onPress={() => plan && onBuy(plan)}
    />
  );
}
