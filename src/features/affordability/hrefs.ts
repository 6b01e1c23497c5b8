import type { Href } from 'expo-router';

import type { PrefillParams } from '@/features/calculators';

export function getAffordabilityHref(params: PrefillParams = {}): Href {
  return { pathname: '/tools/affordability', params };
}
