import type { Href } from 'expo-router';

import type { PrefillParams } from '@/features/calculators';

export function getSimulatorHref(params: PrefillParams = {}): Href {
  return { pathname: '/tools/mortgage', params };
}
