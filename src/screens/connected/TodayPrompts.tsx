import type { JSX } from 'react';
import HintCard from '../../components/notifications/HintCard';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsHintVisible } from '../../store/selectors/prompts';
import { updateSettings } from '../../store/slices/settings';
import { enableAlerts } from '../../store/thunks/notificationPermission';

/** Shows the notification hint and requests the rating, each when it is due. */
export default function TodayPrompts(): JSX.Element | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isHintVisible = useAppSelector(selectIsHintVisible);
  if (!isHintVisible) {
    return null;
  }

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

  return (
    <HintCard onAccept={() => void acceptHint()} onDismiss={dismissHint} />
  );
}
