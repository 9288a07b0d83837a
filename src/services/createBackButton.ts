import { BackHandler } from 'react-native';
import type { BackButton, Unsubscribe } from '../types/services';

function subscribeToPress(listener: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    // `true` stops the event before it reaches the navigator.
    return true;
  });
  return () => subscription.remove();
}

export function createBackButton(): BackButton {
  return { subscribeToPress };
}
