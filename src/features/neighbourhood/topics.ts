import type { AmenityTopic, PointCategory } from '@/api';
import type { IconName } from '@/ui';

export const TOPIC_ICONS: Record<AmenityTopic, IconName> = {
  transport: 'subway',
  schools: 'school',
  health: 'medkit',
  green_space: 'leaf',
  shops: 'cart',
};

export const CATEGORY_ICONS: Record<PointCategory, IconName> = {
  metro_station: 'subway',
  rail_station: 'train',
  tram_stop: 'train-outline',
  bus_stop: 'bus',
  nursery: 'balloon',
  preschool: 'color-palette',
  primary_school: 'pencil',
  middle_school: 'book',
  high_school: 'school',
  pharmacy: 'bandage',
  community_health_centre: 'pulse',
  emergency_room: 'medkit',
  park_or_playground: 'leaf',
  supermarket: 'cart',
  market: 'basket',
  convenience_store: 'storefront',
};
