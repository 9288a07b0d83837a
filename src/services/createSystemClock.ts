import { getTimeZone } from 'react-native-localize';
import type { Clock, Unsubscribe } from '../types/services';
import { MS_PER_MINUTE } from '../utils/calendar';

function computeDelayToNextMinute(): number {
  return MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
}

/** Each delay is computed from the clock, so the ticks realign after the system pauses timers. */
function subscribeToTick(listener: () => void): Unsubscribe {
  function handleTick(): void {
    timeoutId = setTimeout(handleTick, computeDelayToNextMinute());
    listener();
  }
  let timeoutId = setTimeout(handleTick, computeDelayToNextMinute());
  return () => clearTimeout(timeoutId);
}

export function createSystemClock(): Clock {
  return { getNow: () => Date.now(), getTimeZone, subscribeToTick };
}
