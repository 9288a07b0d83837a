import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import BenefitList from '../components/paywall/BenefitList';
import BillingNotice from '../components/paywall/BillingNotice';
import BuyButton from '../components/paywall/BuyButton';
import PaywallLayout from '../components/paywall/PaywallLayout';
import PaywallLinks from '../components/paywall/PaywallLinks';
import PlanPicker from '../components/paywall/PlanPicker';
import { useBillingRequest } from '../hooks/useBillingRequest';
import { usePaywallCompletion } from '../hooks/usePaywallCompletion';
import { usePlans } from '../hooks/usePlans';
import type { RootScreenProps } from '../navigation/routes';

export default function PaywallScreen({
  navigation,
  route,
}: RootScreenProps<'Paywall'>): JSX.Element {
  const { t } = useTranslation();
  const { plans, reloadPlans } = usePlans();
  const { activeRequest, failure, clearFailure, startPurchase, startRestore } =
    useBillingRequest();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  usePaywallCompletion(route.params?.intent);

  const selectedPlan =
    plans?.find(({ productId }) => productId === selectedProductId) ??
    plans?.[0];
  const isStoreUnavailable = plans?.length === 0;
  const visibleFailure = failure ?? (isStoreUnavailable ? 'unavailable' : null);
  const isBusy = activeRequest !== null;

  function retryPlanRequest(): void {
    clearFailure();
    reloadPlans();
  }

  return (
    <PaywallLayout
      shouldScrollToEnd={failure !== null}
      onClose={() => navigation.goBack()}
    >
      <BenefitList />
      {!isStoreUnavailable && (
        <PlanPicker
          plans={plans}
          selectedPlan={selectedPlan}
          isSelectionFixed={isBusy}
          onSelect={plan => setSelectedProductId(plan.productId)}
        />
      )}
      {visibleFailure && <BillingNotice failure={visibleFailure} />}
      {isStoreUnavailable ? (
        <Button
          label={t('common.retry')}
          icon="refresh"
          onPress={retryPlanRequest}
        />
      ) : (
        <BuyButton
          plan={selectedPlan}
          isBuying={activeRequest === 'purchase'}
          isDisabled={isBusy}
          onBuy={startPurchase}
        />
      )}
      <PaywallLinks
        isRestoring={activeRequest === 'restore'}
        isRestoreDisabled={isBusy}
        onRestore={startRestore}
        onOpenPage={page => navigation.navigate('About', { page })}
      />
    </PaywallLayout>
  );
}
