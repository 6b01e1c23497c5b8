import { randomUUID } from 'node:crypto';

import type { Account } from './accounts';

/** Adds a bill through the API, by default €90 of gas for March 2026. */
export function createBill(account: Account, homeId: string, fields: object = {}) {
  return account.callApi('POST', `/homes/${homeId}/bills`, {
    id: randomUUID(),
    category: 'gas',
    amount: 90,
    periodStart: '2026-03-01',
    periodEnd: '2026-03-31',
    ...fields,
  });
}
