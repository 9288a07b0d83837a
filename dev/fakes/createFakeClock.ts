import type { Clock } from '../../src/types/services';
import { MS_PER_MINUTE } from '../../src/utils/calendar';
import type { FakeDevice } from './createFakeDevice';

/** Ticks each minute, and whenever the device's time or zone is set. */
export function createFakeClock(device: FakeDevice): Clock {
  return {
    getNow: device.getNow,
    getTimeZone: () => device.getState().timeZone,
    subscribeToTick(listener) {
      const intervalId = setInterval(listener, MS_PER_MINUTE);
      const unsubscribe = device.stateChanges.subscribe(changes => {
        if ('now' in changes || 'timeZone' in changes) {
          listener();
        }
      });
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
  };
}
