import { useTranslation } from 'react-i18next';

import { useListingCountFormatter } from '@/features/searchFilters';

/** Returns a function that writes 64 as `64 homes`. */
export function useHomeCountFormatter(): (count: number) => string {
  const { t } = useTranslation('market');
  const formatListingCount = useListingCountFormatter();
  return (count) => t('results.count', { count, total: formatListingCount(count) });
}
