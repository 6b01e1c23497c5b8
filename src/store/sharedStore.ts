import noop from 'lodash/noop';

import type { SecureStore, Services } from '@/platform';

import { openStore, type AppStore, type OpenedStore } from './openStore';

interface SharedStore {
  opening: Promise<OpenedStore>;
  referenceCount: number;
}

interface StoreReference {
  opening: Promise<OpenedStore>;
  /** The last release closes the store. */
  release(): Promise<void>;
}

const sharedStores = new WeakMap<SecureStore, SharedStore>();

/**
 * Returns the one store over the phone's storage, and opens it if needed. The app and headless tasks
 * share a JavaScript runtime; a second store would race the first for the tokens, cache and queue.
 */
export function acquireStore(services: Services): StoreReference {
  const { secureStore } = services;
  const shared = sharedStores.get(secureStore) ?? {
    opening: openStore(services),
    referenceCount: 0,
  };
  sharedStores.set(secureStore, shared);
  shared.referenceCount += 1;

  return {
    opening: shared.opening,
    async release() {
      shared.referenceCount -= 1;
      if (shared.referenceCount > 0) return;
      sharedStores.delete(secureStore);
      await shared.opening.then(({ close }) => close(), noop);
    },
  };
}

/** Runs `operation` outside React. Rejects, and changes nothing, if the secure store fails. */
export async function runWithStore<Result>(
  services: Services,
  operation: (store: AppStore) => Promise<Result>,
): Promise<Result> {
  const { opening, release } = acquireStore(services);
  try {
    return await operation((await opening).store);
  } finally {
    await release();
  }
}
