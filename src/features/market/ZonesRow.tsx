import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ZoneResponse } from '@/api';
import { useCityZones } from '@/features/searchFilters';
import { useFormatter } from '@/format';
import { Skeleton, Text, Touchable } from '@/ui';

import { selectFeaturedZones } from './featuredZones';
import { ScrollRow } from './ScrollRow';
import { useListingSearch } from './useListingSearch';
import { useMarketParams } from './useMarketParams';

interface ZonePillProps {
  zone: ZoneResponse;
  selected: boolean;
  onPress: () => void;
}

function ZonePill({ zone, selected, onPress }: ZonePillProps): ReactElement {
  const { formatEurosPerSquareMetre, formatPercent } = useFormatter();
  const { name, medianEurM2, growth12mPct } = zone;
  return (
    <Touchable role="checkbox" aria-checked={selected} onPress={onPress} className="-my-1 py-1">
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3 ${selected ? 'border-accent-graphic bg-accent-tint' : 'border-border bg-card'}`}
      >
        <Text variant="label" weight="semibold" color={selected ? 'accent' : 'foreground'}>
          {name}
        </Text>
        <Text variant="label" color="secondary">
          {formatEurosPerSquareMetre(medianEurM2)}
        </Text>
        {growth12mPct !== null && (
          <Text variant="label" weight="semibold" color={growth12mPct < 0 ? 'danger' : 'success'}>
            {formatPercent(growth12mPct / 100, { signed: true })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function ZonesRow(): ReactElement {
  const { filters, updateFilters } = useMarketParams();
  const zones = useCityZones();
  // Ranks by the city's newest listings, so that changing a filter does not reorder the row.
  const { listings, error } = useListingSearch({ cityId: filters.cityId }, 'newest');
  const zoneIds = filters.zoneIds ?? [];

  if (!listings && !error) {
    return (
      <ScrollRow>
        <Skeleton shape="circle" className="h-9 w-52" />
        <Skeleton shape="circle" className="h-9 w-52" />
      </ScrollRow>
    );
  }
  return (
    <ScrollRow>
      {selectFeaturedZones(zones, listings ?? []).map((zone) => (
        <ZonePill
          key={zone.id}
          zone={zone}
          selected={zoneIds.includes(zone.id)}
          onPress={() => updateFilters({ zoneIds: xor(zoneIds, [zone.id]) })}
        />
      ))}
    </ScrollRow>
  );
}
