import { useEffect, useState, type JSX, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import FailureView from './components/common/FailureView';
import type { LoadStore } from './store/createStoreLoader';
import { updateClock } from './store/thunks/clock';
import { subscribeToDeviceEvents } from './store/thunks/lifecycle';
import type { AppStore } from './store/types';

interface StoreProviderProps {
  loadStore: LoadStore;
  children: ReactNode;
}

/** Renders `children` once the stored state is loaded, and offers a retry after a failed read. */
export default function StoreProvider({
  loadStore,
  children,
}: StoreProviderProps): JSX.Element | null {
  const [store, setStore] = useState<AppStore | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return;
    }
    loadStore().then(
      loadedStore => {
        // A headless task may have created the store hours before the UI mounts.
        loadedStore.dispatch(updateClock());
        setStore(loadedStore);
      },
      () => setHasFailed(true),
    );
  }, [hasFailed, loadStore]);

  useEffect(() => store?.dispatch(subscribeToDeviceEvents()), [store]);

  if (hasFailed) {
    return (
      <FailureView failure="loadFailed" onRetry={() => setHasFailed(false)} />
    );
  }
  return store && <Provider store={store}>{children}</Provider>;
}
