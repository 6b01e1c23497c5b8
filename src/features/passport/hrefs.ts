import type { Href } from 'expo-router';

/** With `listingId`, approval opens the chat of that listing. */
export function getPassportHref(listingId?: string): Href {
  return listingId ? `/passport?listingId=${listingId}` : '/passport';
}

export function getNewChatHref(listingId: string): Href {
  return `/chats/new?listingId=${listingId}`;
}
