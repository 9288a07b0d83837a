import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import HintCard from '../../components/notifications/HintCard';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRatingRequest } from '../../hooks/useRatingRequest';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  selectIsHintConfirmationVisible,
  selectIsHintVisible,
} from '../../store/selectors/prompts';
import { updateSettings } from '../../store/slices/settings';
import { enableAlerts } from '../../store/thunks/notificationPermission';

/** Shows the notification hint and requests the rating, each when it is due. */
export default function TodayPrompts(): JSX.Element | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isHintVisible = useAppSelector(selectIsHintVisible);
  const isConfirmationVisible = useAppSelector(selectIsHintConfirmationVisible);
  useRatingRequest();

  function dismissHint(): void {
    dispatch(updateSettings({ hintDismissed: true }));
  }

  async function acceptHint(): Promise<void> {
    const isEnabled = await dispatch(enableAlerts());
    dismissHint();
    if (!isEnabled) {
      // That screen explains the missing permission and links to the system settings.
      navigation.navigate('Notifications');
    }
  }

  if (isHintVisible) {
    return (
      <HintCard onAccept={() => void acceptHint()} onDismiss={dismissHint} />
    );
  }
  if (isConfirmationVisible) {
    return (
      <Notice
        icon="bell-check-outline"
        iconColor="scoreGood"
        message={t('alerts.hint.confirmation')}
      >
        <Button
          variant="text"
          label={t('alerts.hint.adjust')}
          onPress={() => navigation.navigate('Notifications')}
        />
      </Notice>
    );
  }
  return null;
}
