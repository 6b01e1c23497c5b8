import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AddressSearchFallback, MAX_ADDRESS_LENGTH, useAddressSearch } from '@/features/addresses';
import { useHomes } from '@/features/homes';
import { findZones, useCityZones, ZoneResults } from '@/features/searchFilters';
import { EmptyView, Page, Row, RowGroup, SearchField } from '@/ui';

import { getNeighbourhoodHref } from './hrefs';
import type { NeighbourhoodSubject } from './subject';

function openReport(subject: NeighbourhoodSubject): void {
  Keyboard.dismiss();
  router.push(getNeighbourhoodHref(subject));
}

function StartView(): ReactElement {
  const { t } = useTranslation('neighbourhood');
  const { records: homes = [] } = useHomes();
  return (
    <>
      {homes.length > 0 && (
        <RowGroup title={t('search.homes')}>
          {homes.map(({ id, address, zone }) => (
            <Row
              key={id}
              icon="home"
              label={address}
              detail={zone?.name}
              onPress={() => openReport({ homeId: id })}
            />
          ))}
        </RowGroup>
      )}
      <EmptyView scene="map" title={t('search.introTitle')} message={t('search.intro')} />
    </>
  );
}

function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('neighbourhood');
  const zones = findZones(useCityZones(), query);
  const search = useAddressSearch(query);
  const { result } = search;

  function renderAddresses(): ReactElement {
    if (result.status === 'found') {
      return (
        <RowGroup title={t('search.addresses')}>
          {result.suggestions.map(({ address, lat, lng, zoneName }) => (
            <Row
              key={`${address} ${lat} ${lng}`}
              icon="location-outline"
              label={address}
              detail={zoneName ?? undefined}
              onPress={() => openReport({ lat, lng, label: address })}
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
    <>
      <ZoneResults
        title={t('search.zones')}
        zones={zones}
        onSelect={(zoneId) => openReport({ zoneId })}
      />
      {renderAddresses()}
    </>
  );
}

export function SubjectSearchPage(): ReactElement {
  const { t } = useTranslation('neighbourhood');
  const [query, setQuery] = useState('');
  return (
    <Page
      title={t('title')}
      parentHref="/tools"
      pinned={
        <SearchField
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
          autoCapitalize="words"
          maxLength={MAX_ADDRESS_LENGTH}
        />
      }
    >
      {query.trim() ? <SearchResults query={query} /> : <StartView />}
    </Page>
  );
}
