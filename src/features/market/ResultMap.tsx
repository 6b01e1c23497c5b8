import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CityResponse } from '@/api';
import { MarketMap } from '@/features/marketMap';

import { ShowListButton } from './ShowListButton';
import { useHomeCountFormatter } from './useHomeCountFormatter';
import { useListingSearch } from './useListingSearch';
import { useMarketParams } from './useMarketParams';

export const ResultMap = memo(function ResultMap({
  city,
  topInset,
}: {
  city: CityResponse;
  topInset: number;
}): ReactElement {
  const { t } = useTranslation('market');
  const { filters, sort, setFilters, setDisplay } = useMarketParams();
  // Also caches the first page, so that the list opens at once.
  const { total } = useListingSearch(filters, sort);
  const formatHomeCount = useHomeCountFormatter();
  const label =
    total === undefined
      ? t('results.showList')
      : t('results.listCount', { homes: formatHomeCount(total) });

  return (
    <MarketMap
      key={city.id}
      city={city}
      filters={filters}
      onChangeFilters={setFilters}
      topInset={topInset}
      listButton={<ShowListButton label={label} onPress={() => setDisplay({ view: 'list' })} />}
    />
  );
});
