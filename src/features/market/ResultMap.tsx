import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CityResponse } from '@/api';
import { MarketMap } from '@/features/marketMap';

import { useCountLabel } from './useCountLabel';
import { useListingSearch } from './useListingSearch';
import { useMarketParams } from './useMarketParams';
import { ViewButton } from './ViewButton';

export function ResultMap({
  city,
  topInset,
}: {
  city: CityResponse;
  topInset: number;
}): ReactElement {
  const { t } = useTranslation('market');
  const { filters, sort, setFilters, setDisplay } = useMarketParams();
  // Also caches the first page, so that the list opens at once.
  const countLabel = useCountLabel(useListingSearch(filters, sort).total);
  const label = countLabel ? t('results.listCount', { homes: countLabel }) : t('results.showList');

  return (
    <MarketMap
      key={city.id}
      city={city}
      filters={filters}
      onChangeFilters={setFilters}
      topInset={topInset}
      listButton={
        <ViewButton icon="list" label={label} onPress={() => setDisplay({ view: 'list' })} />
      }
    />
  );
}
