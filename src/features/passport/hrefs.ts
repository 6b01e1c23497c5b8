import type { Href } from 'expo-router';

/** What the user came to do in a chat: `visit` opens it with the sheet that proposes one. */
export type ChatIntent = 'visit';

function buildChatQuery(listingId: string, intent?: ChatIntent): string {
  return intent ? `listingId=${listingId}&intent=${intent}` : `listingId=${listingId}`;
}

/** With `listingId`, approval opens the chat of that listing. */
export function getPassportHref(listingId?: string, intent?: ChatIntent): Href {
  return listingId ? `/passport?${buildChatQuery(listingId, intent)}` : '/passport';
}

export function getNewChatHref(listingId: string, intent?: ChatIntent): Href {
  return `/chats/new?${buildChatQuery(listingId, intent)}`;
}
