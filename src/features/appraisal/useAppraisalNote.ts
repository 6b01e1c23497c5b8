import { useTranslation } from 'react-i18next';

import { useCountComparablesQuery } from '@/api';
import type { Home } from '@/features/homes';
import { useFormatter } from '@/format';

/** Returns the cost sheet's note: the comparable count, and whether a repeat may change nothing. */
export function useAppraisalNote(home: Home): string {
  const { t } = useTranslation('appraisal');
  const { formatDate } = useFormatter();
  // The query runs again once a queued edit, which may move the home, has synced.
  const { currentData } = useCountComparablesQuery(
    { homeId: home.id },
    { skip: home.isWaiting || !home.valuation },
  );
  const count = currentData?.count;
  const appraisal = home.valuation?.appraisal;

  const sentences: string[] = [];
  if (count !== undefined) {
    sentences.push(count > 0 ? t('action.comparables', { count }) : t('action.noComparables'));
  }
  if (appraisal && (count === undefined || count === appraisal.comparableCount)) {
    sentences.push(t('action.unchanged', { date: formatDate(appraisal.date) }));
  }
  return sentences.join(' ');
}
