import { randomUUID } from 'node:crypto';

import type { Account } from './accounts';

/** Returns the new offer. `terms` are fields of the request. */
export async function makeOffer(author: Account, threadId: string, terms: object) {
  const { offers } = await author.callApi('POST', `/chats/${threadId}/offers`, {
    id: randomUUID(),
    hasMortgageCondition: true,
    validityDays: 3,
    ...terms,
  });
  return offers.at(-1);
}

/** Has `seller` accept an offer of `buyer`, and returns the API path of the sale. */
export async function startSale(seller: Account, buyer: Account, threadId: string) {
  const offer = await makeOffer(buyer, threadId, { amountEur: 281_000 });
  const { sales } = await seller.callApi('POST', `/chats/${threadId}/offers/${offer.id}/accept`);
  return `/chats/${threadId}/sales/${sales.at(-1).id}`;
}

export async function confirmSaleStep(accounts: Account[], salePath: string, kind: string) {
  for (const account of accounts) {
    await account.callApi('PUT', `${salePath}/confirmation`, { kind, isConfirmed: true });
  }
}
