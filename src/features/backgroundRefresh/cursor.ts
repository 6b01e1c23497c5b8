import union from 'lodash/union';

import type { StorageProvider } from '@/platform';

const STORAGE_ID = 'notifications';
/** Several times the first pages of alerts and threads, which are all that the task compares. */
const MAX_ID_COUNT = 500;

/**
 * Returns the ids of the alerts and messages that `userId` was notified of or saw in the app. A
 * timestamp would skip a row whose transaction commits after that of a newer row.
 */
export async function readCursor(provider: StorageProvider, userId: string): Promise<string[]> {
  const storage = await provider.openStorage(STORAGE_ID);
  return (await storage.getItem(userId))?.split(',') ?? [];
}

export async function advanceCursor(
  provider: StorageProvider,
  userId: string,
  seenIds: string[],
): Promise<void> {
  if (seenIds.length === 0) return;
  const storage = await provider.openStorage(STORAGE_ID);
  const ids = union(seenIds, await readCursor(provider, userId));
  await storage.setItem(userId, ids.slice(0, MAX_ID_COUNT).join(','));
}

export async function deleteCursors(provider: StorageProvider): Promise<void> {
  const storage = await provider.openStorage(STORAGE_ID);
  for (const userId of await storage.getAllKeys()) await storage.removeItem(userId);
}
