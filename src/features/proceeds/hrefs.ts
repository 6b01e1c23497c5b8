import type { Href } from 'expo-router';

export function getProceedsHref(params: { homeId?: string; listingId?: string } = {}): Href {
  return { pathname: '/tools/proceeds', params };
}
