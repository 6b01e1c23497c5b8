import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format';

/** Returns `64 homes`, or null while `total` is unknown. */
export function useCountLabel(total: number | undefined): string | null {
  const { t } = useTranslation('market');
  const { formatNumber } = useFormatter();
  return total === undefined
    ? null
    : t('results.count', { count: total, total: formatNumber(total) });
}
