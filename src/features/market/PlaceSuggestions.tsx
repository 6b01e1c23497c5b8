import union from 'lodash/union';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AddressSearchFallback, useAddressSearch } from '@/features/addresses';
import {
  findZones,
  useCityZones,
  useCurrentCity,
  ZoneResults,
  type LocationFilters,
} from '@/features/searchFilters';
import { Row, RowGroup, useBottomClearance } from '@/ui';

import { getStreetNames } from './streetNames';
import { useMarketParams } from './useMarketParams';

interface PlaceSuggestionsProps {
  query: string;
  onSelected: () => void;
}

export function PlaceSuggestions({ query, onSelected }: PlaceSuggestionsProps): ReactElement {
  const { t } = useTranslation('market');
  const paddingBottom = useBottomClearance();
  const { filters, updateFilters } = useMarketParams();
  const { city } = useCurrentCity();
  const zones = findZones(useCityZones(), query);
  const search = useAddressSearch(query);
  const { result } = search;
  const addresses = result.status === 'found' ? result.suggestions : [];
  const streets = getStreetNames(addresses.filter((address) => address.city === city?.name));

  /** Replaces the other kinds of location, whose intersection with this one is usually empty. */
  function selectLocation(location: LocationFilters): void {
    updateFilters({ zoneIds: [], street: null, drawnArea: null, viewport: null, ...location });
    onSelected();
  }

  function renderStreets(): ReactElement {
    if (streets.length > 0) {
      return (
        <RowGroup title={t('search.streets')}>
          {streets.map((street) => (
            <Row
              key={street}
              icon="location-outline"
              tone="neutral"
              label={street}
              onPress={() => selectLocation({ street })}
            />
          ))}
        </RowGroup>
      );
    }
    return (
      <AddressSearchFallback
        search={search}
        messages={t('search', { returnObjects: true })}
        hasOtherResults={zones.length > 0}
      />
    );
  }

  return (
    <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <View className="gap-3 px-4 pt-1" style={{ paddingBottom }}>
        <ZoneResults
          title={t('search.zones')}
          zones={zones}
          onSelect={(zoneId) => selectLocation({ zoneIds: union(filters.zoneIds, [zoneId]) })}
        />
        {renderStreets()}
      </View>
    </KeyboardAwareScrollView>
  );
}
