import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Services } from '../types/services';
import type { Translate } from '../types/translate';
import { registerListeners } from './listeners';
import { readStoredState } from './persistence/readStoredState';
import { createWriteQueue } from './persistence/writeQueue';
import { rootReducer } from './rootReducer';
import { createTaskQueue } from './taskQueue';
import { updateClock } from './thunks/clock';
import type { AppDispatch, AppStore, RootState, ThunkContext } from './types';

export type LoadStore = () => Promise<AppStore>;

async function createStore(
  services: Services,
  t: Translate,
): Promise<AppStore> {
  const content = await readStoredState(services.storage);
  const context: ThunkContext = {
    ...services,
    t,
    writeQueue: createWriteQueue(services, content),
    requestQueue: createTaskQueue(),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: content.state,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These debug checks would visit up to 4,320 forecast hours on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  store.dispatch(updateClock());
  registerListeners(listeners.startListening);
  return store;
}

/**
 * Returns a function that gives the UI and the headless tasks the same store; two stores would lose
 * writes and send an alert twice. After a failed read, the next call reads again.
 */
export function createStoreLoader(services: Services, t: Translate): LoadStore {
  let storePromise: Promise<AppStore> | null = null;
  return () => {
    storePromise ??= createStore(services, t).catch((error: unknown) => {
      storePromise = null;
      throw error;
    });
    return storePromise;
  };
}
