import { randomUUID } from 'node:crypto';

import type { Account } from './accounts';

/** Adds a home through the API at the first match of `address`. */
export async function createHome(
  account: Account,
  { address: query = 'Via del Pigneto 83', ...fields }: Record<string, unknown> = {},
) {
  const { items } = await account.callApi('GET', '/addresses', undefined, { params: { query } });
  const { address, lat, lng } = items[0] ?? { address: query };
  const home = { id: randomUUID(), address, lat, lng, areaM2: 80, ...fields };
  return account.callApi('POST', '/homes', home);
}
