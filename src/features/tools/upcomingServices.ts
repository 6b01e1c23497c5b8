import type { Href } from 'expo-router';

import type { IconName } from '@/ui';

import type { PrefillFieldName } from './usePrefillFields';

export interface UpcomingService {
  id: 'cleaning' | 'moving' | 'notary' | 'bills' | 'maintenance';
  icon: IconName;
  fieldNames: PrefillFieldName[];
}

export const UPCOMING_SERVICES: readonly UpcomingService[] = [
  { id: 'cleaning', icon: 'water', fieldNames: ['address', 'area', 'rooms', 'bathrooms'] },
  { id: 'moving', icon: 'cube', fieldNames: ['address', 'area', 'rooms', 'floor', 'lift'] },
  {
    id: 'notary',
    icon: 'ribbon',
    fieldNames: ['address', 'cadastralCategory', 'cadastralIncome', 'purchaseDate'],
  },
  { id: 'bills', icon: 'bulb', fieldNames: ['address', 'area', 'energyClass', 'mainResidence'] },
  {
    id: 'maintenance',
    icon: 'construct',
    fieldNames: ['address', 'year', 'condition', 'energyClass'],
  },
];

export function getComingSoonHref(serviceId: UpcomingService['id'], homeId?: string): Href {
  return { pathname: '/tools/coming-soon', params: { serviceId, homeId } };
}
