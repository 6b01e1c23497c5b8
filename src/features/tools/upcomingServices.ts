import type { Href } from 'expo-router';

import type { IconName } from '@/ui';
import type { SceneName } from '@/ui/illustrations';

import type { PrefillFieldName } from './usePrefillFields';

export interface UpcomingService {
  id: 'cleaning' | 'moving' | 'notary' | 'bills' | 'maintenance';
  icon: IconName;
  scene: SceneName;
  fieldNames: PrefillFieldName[];
}

export const UPCOMING_SERVICES: readonly UpcomingService[] = [
  {
    id: 'cleaning',
    icon: 'water',
    scene: 'cleaning',
    fieldNames: ['address', 'area', 'rooms', 'bathrooms'],
  },
  {
    id: 'moving',
    icon: 'cube',
    scene: 'moving',
    fieldNames: ['address', 'area', 'rooms', 'floor', 'lift'],
  },
  {
    id: 'notary',
    icon: 'ribbon',
    scene: 'documents',
    fieldNames: ['address', 'cadastralCategory', 'cadastralIncome', 'purchaseDate'],
  },
  {
    id: 'bills',
    icon: 'bulb',
    scene: 'bills',
    fieldNames: ['address', 'area', 'energyClass', 'mainResidence'],
  },
  {
    id: 'maintenance',
    icon: 'construct',
    scene: 'renovation',
    fieldNames: ['address', 'year', 'condition', 'energyClass'],
  },
];

export function getComingSoonHref(serviceId: UpcomingService['id'], homeId?: string): Href {
  return { pathname: '/tools/coming-soon', params: { serviceId, homeId } };
}
