import type { Href } from 'expo-router';

import type { PrefillParams } from '@/features/calculators';
import type { LoanTerms } from '@/features/mortgage';

export function getSimulatorHref(params: PrefillParams = {}): Href {
  return { pathname: '/tools/mortgage', params };
}

export function getSimulatedScheduleHref({
  principal,
  annualRatePct,
  termMonths,
}: LoanTerms): Href {
  return {
    pathname: '/tools/mortgage-schedule',
    params: { principal, annualRatePct, termYears: termMonths / 12 },
  };
}
