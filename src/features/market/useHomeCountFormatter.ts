import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format';

/** Returns a function that writes 64 as `64 homes`. */
export function useHomeCountFormatter(): (count: number) => string {
  const { t } = useTranslation('market');
  const { formatNumber } = useFormatter();
  return (count) => t('results.count', { count, total: formatNumber(count) });
}
