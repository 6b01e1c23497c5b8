import { randomUUID } from 'node:crypto';

import type { Account } from './accounts';
import { expect } from './fixtures';

/** Pays for an appraisal through the API, and waits for it to succeed. */
export async function appraiseHome(account: Account, homeId: string) {
  const headers = { 'Idempotency-Key': randomUUID() };
  const job = await account.callApi(
    'POST',
    '/ai/appraisal',
    { homeId, expectedCost: 3 },
    { headers },
  );
  await expect
    .poll(() => account.callApi('GET', `/ai/jobs/${job.id}`))
    .toMatchObject({ status: 'succeeded' });
}
