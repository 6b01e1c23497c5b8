import type { UpdateHomeRequest, ZoneSummary } from '@/api';
import type { PickedAddress } from '@/features/addresses';
import type { Formatter } from '@/format';
import { pickChangedFields } from '@/offline';

import type { HomeFields, HomeFormValues } from './schema';

export type InitialHome = Partial<HomeFields> & { zone?: ZoneSummary | null };

function buildLocation({
  address,
  lat = null,
  lng = null,
  zone,
}: InitialHome): PickedAddress | null {
  if (address === undefined) return null;
  return {
    address,
    lat,
    lng,
    zoneName: zone?.name,
    medianEurM2: zone?.medianEurM2,
  };
}

export function buildFormValues(home: InitialHome, { formatInput }: Formatter): HomeFormValues {
  return {
    location: buildLocation(home),
    areaM2: formatInput(home.areaM2, 'measure'),
    propertyType: home.propertyType ?? null,
    rooms: home.rooms ?? null,
    bathrooms: home.bathrooms ?? null,
    condition: home.condition ?? null,
    balcony: home.balcony ?? null,
    terrace: home.terrace ?? null,
    garden: home.garden ?? null,
    cellar: home.cellar ?? null,
    parking: home.parking ?? null,
    floor: home.floor ?? null,
    lift: home.lift ?? null,
    year: formatInput(home.year, 'integer'),
    energyClass: home.energyClass ?? null,
    energyPerformanceIndex: formatInput(home.energyPerformanceIndex, 'rate'),
    cover: 'keep',
  };
}

/**
 * Returns the `fields` that differ from `original`. The address and its coordinates change as one,
 * so that concurrent edits cannot pair one address with another's coordinates.
 */
export function getChangedFields(original: HomeFields, fields: HomeFields): UpdateHomeRequest {
  const changes = pickChangedFields(original, fields);
  const { address, lat, lng } = fields;
  const hasMoved = 'address' in changes || 'lat' in changes || 'lng' in changes;
  return hasMoved ? { ...changes, address, lat, lng } : changes;
}
