import type { Href } from 'expo-router';

export function getClosingCostsHref(params: { homeId?: string; listingId?: string } = {}): Href {
  return { pathname: '/tools/cash-to-close', params };
}
