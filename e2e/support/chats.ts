import { randomUUID } from 'node:crypto';

import type { Account } from './accounts';

/** Returns the thread of `buyer`, who must be verified, about a listing. */
export function openChat(buyer: Account, listingId: string) {
  return buyer.callApi('POST', '/chats', { listingId });
}

export function sendChatMessage(sender: Account, threadId: string, body: string) {
  return sender.callApi('POST', `/chats/${threadId}/messages`, { id: randomUUID(), body });
}
