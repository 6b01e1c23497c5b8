import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import type { SearchFilters, ZoneResponse } from '@/api';
import type { Formatter } from '@/format';

const FLAG_NAMES = [
  'isBargain',
  'isBelowZone',
  'isInRisingZone',
  'hasRecentPriceCut',
  'hasVerifiedSeller',
  'hasPhotos',
  'hasFloorPlan',
  'hasExactLocation',
  'hasEnergyCertificate',
] as const;

type Bound = number | null | undefined;

interface DescriptionContext {
  t: TFunction<['market', 'homes']>;
  formatter: Formatter;
  zones: ZoneResponse[];
}

/** Returns a short label for each filter that is set, in the order of the questions. */
export function describeFilters(
  filters: SearchFilters,
  { t, formatter, zones }: DescriptionContext,
): string[] {
  const { formatArea, formatEuros, formatEurosPerSquareMetre, formatNumber } = formatter;
  const { minRooms, minBathrooms, minFloor, minEnergyClass, minGrossYieldPct } = filters;

  /** Uses the compact notation only where it does not round. */
  function formatPrice(euros: number): string {
    return formatEuros(euros, { compact: euros % (euros < 1e6 ? 1000 : 10_000) === 0 });
  }

  function describeRange(min: Bound, max: Bound, format: (value: number) => string): string | null {
    if (min && max) return t('summary.between', { min: format(min), max: format(max) });
    if (min) return t('summary.from', { min: format(min) });
    return max ? t('summary.upTo', { max: format(max) }) : null;
  }

  function describeZones(zoneIds: string[]): string[] {
    const names = compact(zoneIds.map((zoneId) => zones.find(({ id }) => id === zoneId)?.name));
    return names.length === zoneIds.length
      ? names
      : [t('summary.zones', { count: zoneIds.length })];
  }

  return compact([
    ...describeZones(filters.zoneIds ?? []),
    filters.street,
    filters.drawnArea && t('summary.drawnArea'),
    filters.viewport && t('summary.viewport'),
    describeRange(filters.minPriceEur, filters.maxPriceEur, formatPrice),
    describeRange(null, filters.maxPriceEurM2, formatEurosPerSquareMetre),
    describeRange(filters.minAreaM2, filters.maxAreaM2, formatArea),
    minRooms && t('summary.rooms', { min: minRooms }),
    minBathrooms && t('summary.bathrooms', { min: minBathrooms }),
    minFloor === 0 && t('summary.noBasement'),
    minFloor && t('summary.floor', { min: minFloor }),
    ...(filters.amenities ?? []).map((amenity) => t(`amenity.${amenity}`)),
    ...(filters.propertyTypes ?? []).map((type) => t(`homes:propertyType.${type}`)),
    ...(filters.conditions ?? []).map((condition) => t(`homes:condition.${condition}`)),
    minEnergyClass && t('summary.energyClass', { min: minEnergyClass }),
    minGrossYieldPct && t('summary.grossYield', { min: formatNumber(minGrossYieldPct) }),
    ...FLAG_NAMES.map((name) => filters[name] && t(`flag.${name}`)),
  ]);
}
