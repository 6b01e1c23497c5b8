import { useTranslation } from 'react-i18next';

import type { QuoteResponse } from '@/api';
import { useFormatter } from '@/format';

/** Returns a line such as `80 m² · Standard finish · 10 Jan 2027`. */
export function usePlanSummary({ plan, createdAt }: QuoteResponse): string {
  const { t } = useTranslation('renovation');
  const { formatArea, formatDate } = useFormatter();
  return [
    formatArea(plan.areaM2),
    t(`finishes.${plan.finish}.summary`),
    formatDate(createdAt),
  ].join(' · ');
}
