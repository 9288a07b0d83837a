import type { JSX } from 'react';
import HintCard from '../../components/notifications/HintCard';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRatingRequest } from '../../hooks/useRatingRequest';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsHintVisible } from '../../store/selectors/prompts';
import { updateSettings } from '../../store/slices/settings';
import { requestNotificationPermission } from '../../store/thunks/notificationPermission';

/** Shows the notification hint and requests the rating, each when it is due. */
export default function TodayPrompts(): JSX.Element | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isHintVisible = useAppSelector(selectIsHintVisible);
  useRatingRequest();

  function dismissHint(): void {
    dispatch(updateSettings({ hintDismissed: true }));
  }

  /** The Notifications screen shows the result of the request, whichever it is. */
  function acceptHint(): void {
    dismissHint();
    navigation.navigate('Notifications');
    void dispatch(requestNotificationPermission());
  }

  return isHintVisible ? (
    <HintCard onAccept={acceptHint} onDismiss={dismissHint} />
  ) : null;
}
