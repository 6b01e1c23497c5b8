import { useTranslation } from 'react-i18next';

import type { SaleStepResponse } from '@/api';
import { useFormatter } from '@/format';

import { countDueItems, getNextAction, type SaleProps } from './saleRules';

/** Returns a function that tells the user what to do for the current `step`. */
export function useNextStepText({ chat, sale }: SaleProps): (step: SaleStepResponse) => string {
  const { t } = useTranslation('sale');
  const { formatDate } = useFormatter();
  return (step) =>
    t(`next.${getNextAction(sale, step, chat.role)}`, {
      count: countDueItems(sale, chat.role),
      date: formatDate(step.plannedOn),
    });
}
