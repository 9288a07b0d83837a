import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { AlertTarget } from '../../types/alert';
import type { Notifier } from '../../types/services';

type AlertPressSource = Pick<Notifier, 'subscribeToAlertPress'>;

/**
 * Merges the three Notifee APIs that report a press. Call it at bundle evaluation, because Android
 * delivers background events to a headless task.
 */
export function createAlertPressSource(): AlertPressSource {
  const listeners = new Set<(target: AlertTarget) => void>();
  let pendingTarget: AlertTarget | null = null;
  let lastPressedId: string | undefined;

  function handlePress({ id, data = {} }: Notification = {}): void {
    const { locationId, date } = data;
    const isAlert = typeof locationId === 'string' && typeof date === 'string';
    // A cold start reports one press as an event and as the initial notification.
    if (!isAlert || id === lastPressedId) {
      return;
    }
    lastPressedId = id;
    const target = { locationId, date };
    pendingTarget = listeners.size === 0 ? target : null;
    listeners.forEach(listener => listener(target));
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });
  void notifee
    .getInitialNotification()
    .then(initial => handlePress(initial?.notification));

  return {
    subscribeToAlertPress(listener) {
      listeners.add(listener);
      if (pendingTarget) {
        listener(pendingTarget);
        pendingTarget = null;
      }
      return () => listeners.delete(listener);
    },
  };
}
