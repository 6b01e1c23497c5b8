import { useTranslation } from 'react-i18next';

import type { SearchFilters } from '@/api';
import { useFormatter } from '@/format';

import { describeFilters } from './describeFilters';
import { useCityZones } from './useCurrentCity';

export function useFilterLabels(): (filters: SearchFilters) => string[] {
  const { t } = useTranslation(['market', 'homes']);
  const formatter = useFormatter();
  const zones = useCityZones();
  return (filters) => describeFilters(filters, { t, formatter, zones });
}

/** Returns a function that writes a search as one line, such as `Pigneto · Up to €350k`. */
export function useFilterSummary(): (filters: SearchFilters) => string {
  const { t } = useTranslation('market');
  const getFilterLabels = useFilterLabels();
  return (filters) => getFilterLabels(filters).join(' · ') || t('summary.allHomes');
}
