import type { Href } from 'expo-router';

import type { PrefillParams } from '@/features/calculators';

export function getProceedsHref(params: PrefillParams = {}): Href {
  return { pathname: '/tools/proceeds', params };
}
