import type { Href } from 'expo-router';

import { getBillHref } from '@/features/bills';
import { getEntryHref } from '@/features/entries';
import { getMortgageHref } from '@/features/mortgage';
import { getOwnershipHref } from '@/features/ownership';

import type { LineSource } from './lines';

export function getStatementHref(homeId: string, year?: number): Href {
  return { pathname: '/homes/[homeId]/statement', params: { homeId, year } };
}

export function getSourceHref(homeId: string, source: LineSource): Href {
  switch (source.kind) {
    case 'bill':
      return getBillHref(homeId, source.bill.id);
    case 'entry':
      return getEntryHref(homeId, source.entry.id);
    case 'mortgage':
      return getMortgageHref(homeId);
    case 'imu':
      return getOwnershipHref(homeId);
  }
}
