import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BillingFailure } from '../../domain/billing/billingFailure';
import Notice from '../common/Notice';
import { useAnnouncement } from '../common/useAnnouncement';

const FAILURE_ICONS = {
  cancelled: { icon: 'information-outline', iconColor: 'info' },
  nothingToRestore: { icon: 'information-outline', iconColor: 'info' },
  pending: { icon: 'clock-outline', iconColor: 'sun' },
  refused: { icon: 'alert-circle-outline', iconColor: 'error' },
  unavailable: { icon: 'store-off-outline', iconColor: 'sun' },
} as const;

interface BillingNoticeProps {
  failure: BillingFailure;
}

export default function BillingNotice({
  failure,
}: BillingNoticeProps): JSX.Element {
  const { t } = useTranslation();
  const message = t(`paywall.failure.${failure}`);
  useAnnouncement(message);
  return (
    <View accessible role="alert">
      <Notice {...FAILURE_ICONS[failure]} message={message} />
    </View>
  );
}
