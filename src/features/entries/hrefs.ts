import type { Href } from 'expo-router';

export function getEntriesHref(homeId: string): Href {
  return { pathname: '/homes/[homeId]/entries', params: { homeId } };
}

export function getNewEntryHref(homeId: string): Href {
  return { pathname: '/homes/[homeId]/entries/new', params: { homeId } };
}

export function getEntryHref(homeId: string, entryId: string): Href {
  return { pathname: '/homes/[homeId]/entries/[entryId]', params: { homeId, entryId } };
}
