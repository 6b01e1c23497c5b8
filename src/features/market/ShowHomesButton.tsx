import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCountListingsQuery } from '@/api';
import { omitUnsetFilters, useListingCountFormatter } from '@/features/searchFilters';
import { Button, useAnnouncement, useDebouncedValue } from '@/ui';

import { filterFormSchema, type FilterFieldsProps } from './filterForm';
import { useMarketParams } from './useMarketParams';

/** Counts the homes that the form's unapplied values would find. */
export function ShowHomesButton({
  control,
  onPress,
}: FilterFieldsProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation('market');
  const formatListingCount = useListingCountFormatter();
  const { filters } = useMarketParams();
  const draft = filterFormSchema.safeParse(useDebouncedValue(useWatch({ control }))).data;
  const { data, isError } = useCountListingsQuery(
    draft ? { searchFilters: omitUnsetFilters({ ...filters, ...draft }) } : skipToken,
  );
  const countLabel =
    draft && data && !isError
      ? t('filters.showCount', { count: data.total, total: formatListingCount(data.total) })
      : null;
  useAnnouncement(countLabel);

  return <Button label={countLabel ?? t('filters.show')} onPress={onPress} className="flex-1" />;
}
