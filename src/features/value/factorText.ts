import type { TFunction } from 'i18next';

import type { FactorName, ValuationFactor } from '@/api';

import type { LocalHome } from './localHome';

type Translate = TFunction<['value', 'homes']>;

function describeFloor(floor: number, t: Translate): string {
  if (floor < 0) return t('homes:floor.basement');
  if (floor === 0) return t('homes:floor.ground');
  return t('homes:floor.numbered', { count: floor, ordinal: true });
}

/** Returns the value of the feature behind factor `name`, or null if the name alone says it. */
export function describeFeature(name: FactorName, home: LocalHome, t: Translate): string | null {
  const { propertyType, floor, lift, condition, year, energyClass, rooms, bathrooms } = home;
  switch (name) {
    case 'property_type':
      return propertyType && t(`homes:propertyType.${propertyType}`);
    case 'floor':
      return floor === null ? null : describeFloor(floor, t);
    case 'lift':
      return lift === null ? null : t(lift ? 'feature.lift' : 'feature.noLift');
    case 'condition':
      return condition && t(`feature.condition.${condition}`);
    case 'year':
      return year === null ? null : t('feature.year', { year });
    case 'energy':
      return energyClass && t('feature.energy', { energyClass });
    case 'rooms':
      return rooms === null ? null : t('homes:roomCount', { count: rooms });
    case 'bathrooms':
      return bathrooms === null ? null : t('feature.bathrooms', { count: bathrooms });
    default:
      return null;
  }
}

export function describeReason({ name, deltaPct }: ValuationFactor, t: Translate): string {
  const direction = deltaPct > 0 ? 'raises' : 'lowers';
  return t(`reason.${direction}.${name}`, { defaultValue: t(`reason.${direction}.default`) });
}
