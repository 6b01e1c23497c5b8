import compact from 'lodash/compact';

import { formatPeriod, formatQuantity, type Bill } from '@/features/bills';
import { getMonth, type Formatter } from '@/format';
import { i18n } from '@/i18n';

import { getCategoryName } from './categories';
import type { LineSource } from './lines';

function describeBill(bill: Bill, formatter: Formatter): string {
  if (getMonth(bill.periodStart) !== getMonth(bill.periodEnd)) {
    const total = formatter.formatEuros(bill.amount, { cents: true });
    return i18n.t('statement:line.share', { total });
  }
  return bill.consumption === null
    ? formatPeriod(bill, formatter)
    : formatQuantity(bill.consumption, bill.unit, formatter);
}

/** Returns the text under a line's name, which says where its amount comes from. */
export function describeSource(source: LineSource, formatter: Formatter): string {
  const { formatEuros, formatDayAndMonth } = formatter;
  switch (source.kind) {
    case 'bill': {
      const { isCreditNote, category } = source.bill;
      return compact([
        isCreditNote && getCategoryName(category),
        describeBill(source.bill, formatter),
      ]).join(' · ');
    }
    case 'entry': {
      const { recurrence } = source.entry;
      return compact([
        formatDayAndMonth(source.date),
        recurrence && i18n.t(`statement:recurrences.${recurrence}`),
      ]).join(' · ');
    }
    case 'mortgage':
      return i18n.t('statement:line.interest', {
        total: formatEuros(source.paymentEuros, { cents: true }),
      });
    case 'imu':
      return i18n.t('statement:line.share', {
        total: formatEuros(source.annualEuros, { cents: true }),
      });
  }
}
