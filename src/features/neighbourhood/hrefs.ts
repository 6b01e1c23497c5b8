import type { Href } from 'expo-router';

import type { NeighbourhoodSubject } from './subject';

/** Without `subject`, the screen starts with a search and the user's homes. */
export function getNeighbourhoodHref(subject?: NeighbourhoodSubject): Href {
  return { pathname: '/tools/neighbourhood', params: { ...subject } };
}
