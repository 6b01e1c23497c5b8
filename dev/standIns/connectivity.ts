import type { Connectivity } from '@/platform';

export const browserConnectivity: Connectivity = {
  addListener(listener) {
    const subscription = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};
