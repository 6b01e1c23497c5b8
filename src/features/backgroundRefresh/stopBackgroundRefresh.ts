import type { Services } from '@/platform';

import { deleteCursors } from './cursor';

/** Removes the task, every delivered notification and the cursor. A failed step spares the others. */
export async function stopBackgroundRefresh(services: Services): Promise<void> {
  await Promise.allSettled([
    services.backgroundTask.unregister(),
    services.notifications.dismiss(''),
    deleteCursors(services.storageProvider),
  ]);
}
