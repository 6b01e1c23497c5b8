import type { Href } from 'expo-router';

import type { PrefillParams } from '@/features/calculators';

export function getClosingCostsHref(params: PrefillParams = {}): Href {
  return { pathname: '/tools/cash-to-close', params };
}
