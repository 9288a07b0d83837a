import type { BackButton } from '../../src/types/services';
import type { FakeDevice } from './createFakeDevice';

/** As on Android, only the most recent subscriber receives a press. */
export function createFakeBackButton(device: FakeDevice): BackButton {
  const listeners = new Set<() => void>();
  device.backPresses.subscribe(() => [...listeners].at(-1)?.());
  return {
    subscribeToPress(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
