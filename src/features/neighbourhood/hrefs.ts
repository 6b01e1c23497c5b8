import type { Href } from 'expo-router';

export type NeighbourhoodSubject =
  | { homeId: string }
  | { listingId: string }
  | { zoneId: string }
  | { lat: number; lng: number; label?: string };

/** Without `subject`, the screen starts with a search and the user's homes. */
export function getNeighbourhoodHref(subject?: NeighbourhoodSubject): Href {
  return { pathname: '/tools/neighbourhood', params: { ...subject } };
}
