import type { Href } from 'expo-router';

/** `address` is free text and `area` is in m². With both, the screen opens on the estimate. */
export function getPriceCheckHref(params: { address?: string; area?: number } = {}): Href {
  return { pathname: '/tools/price-check', params };
}
