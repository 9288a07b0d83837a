import type { Unsubscribe } from '../../src/types/services';

export interface Emitter<Event = void> {
  /** Calls each listener at once, and resolves when the asynchronous ones have finished. */
  emit: (event: Event) => Promise<void>;
  subscribe: (listener: (event: Event) => unknown) => Unsubscribe;
}

/** With `isBuffered`, an event without a listener waits for the first one, as on a cold start. */
export function createEmitter<Event = void>({
  isBuffered = false,
} = {}): Emitter<Event> {
  const listeners = new Set<(event: Event) => unknown>();
  const bufferedEvents: Event[] = [];
  return {
    async emit(event) {
      if (isBuffered && listeners.size === 0) {
        bufferedEvents.push(event);
      }
      await Promise.all([...listeners].map(listener => listener(event)));
    },
    subscribe(listener) {
      listeners.add(listener);
      bufferedEvents.splice(0).forEach(event => listener(event));
      return () => listeners.delete(listener);
    },
  };
}
