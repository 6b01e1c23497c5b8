import { randomUUID } from 'node:crypto';

import type { Account } from './accounts';

/** Adds an entry through the API. */
export function createEntry(account: Account, homeId: string, fields: object) {
  return account.callApi('POST', `/homes/${homeId}/entries`, { id: randomUUID(), ...fields });
}
