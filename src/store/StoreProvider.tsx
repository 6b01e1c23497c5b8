import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '@/platform';

import type { OpenedStore } from './openStore';
import { acquireStore } from './sharedStore';

interface StoreProviderProps {
  children: ReactNode;
  /** Renders the screen that is shown when the phone's storage cannot be opened. */
  renderError(retry: () => void): ReactNode;
}

/** Renders nothing until the stored state is restored, so `children` start with cached data. */
export function StoreProvider({ children, renderError }: StoreProviderProps): ReactNode {
  const services = useServices();
  const [openedStore, setOpenedStore] = useState<OpenedStore | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return undefined;
    const { opening, release } = acquireStore(services);
    opening.then(
      (sharedStore) => {
        // A headless task may have opened it, with services that the lock does not track.
        sharedStore.setServices(services);
        setOpenedStore(sharedStore);
      },
      () => setHasFailed(true),
    );
    return () => void release();
  }, [services, hasFailed]);

  if (openedStore) return <Provider store={openedStore.store}>{children}</Provider>;
  return hasFailed ? renderError(() => setHasFailed(false)) : null;
}
