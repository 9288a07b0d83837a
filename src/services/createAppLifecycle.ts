import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import type { AppLifecycle, Unsubscribe } from '../types/services';

/** MainActivity.kt emits this event from `onStop`. */
const ACTIVITY_STOP_EVENT = 'mainActivityDidStop';

/**
 * On Android, AppState reports `background` from `onPause`, which a permission or rating dialog
 * also causes. `onStop` follows only when the app is no longer visible.
 */
function subscribeToBackground(listener: () => void): Unsubscribe {
  const subscription =
    Platform.OS === 'android'
      ? DeviceEventEmitter.addListener(ACTIVITY_STOP_EVENT, listener)
      : AppState.addEventListener('change', state => {
          if (state === 'background') {
            listener();
          }
        });
  return () => subscription.remove();
}

function subscribeToOpen(listener: () => void): Unsubscribe {
  let isOpen = false;

  function reportOpenIfActive(state: string): void {
    if (state === 'active' && !isOpen) {
      isOpen = true;
      listener();
    }
  }

  const subscription = AppState.addEventListener('change', reportOpenIfActive);
  const unsubscribeFromBackground = subscribeToBackground(() => {
    isOpen = false;
  });
  // A launch for a background task starts in the state `background`.
  reportOpenIfActive(AppState.currentState);

  return () => {
    subscription.remove();
    unsubscribeFromBackground();
  };
}

export function createAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () => AppState.currentState === 'active',
    subscribeToOpen,
  };
}
