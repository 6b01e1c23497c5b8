import { useTranslation } from 'react-i18next';

import type { Portfolio } from './portfolio';

/** Returns the label of the total value, which states how many homes it covers. */
export function useValueCaption({ homeCount, valuedCount }: Portfolio): string {
  const { t } = useTranslation('homes');
  if (homeCount === 0) return t('portfolio.title');
  if (valuedCount > 0 && valuedCount < homeCount) {
    return t('portfolio.partial', { valuedCount, homeCount });
  }
  return t('portfolio.counted', { count: homeCount });
}
