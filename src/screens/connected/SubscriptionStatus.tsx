import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import SubscriptionCard from '../../components/settings/SubscriptionCard';
import { formatSubscription } from '../../domain/settings/formatSubscription';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectAccess } from '../../store/selectors/access';
import { openSubscriptionManagement } from '../../store/thunks/links';

export default function SubscriptionStatus(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isPremium } = useAppSelector(selectAccess);
  const subscriptionText = useAppSelector(({ entitlement, clock }) =>
    formatSubscription(t, entitlement, clock.deviceTimeZone, clock.now),
  );
  return isPremium ? (
    <SubscriptionCard
      role="link"
      description={subscriptionText}
      actionLabel={t('settings.premium.manage')}
      onPress={() => void dispatch(openSubscriptionManagement())}
    />
  ) : (
    <SubscriptionCard
      role="button"
      description={t('paywall.title')}
      actionLabel={t('settings.premium.upgrade')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
