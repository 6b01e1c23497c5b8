import { z } from 'zod';

import { MAX_DATE, MIN_DATE } from '@/features/bills';
import { getToday, type Formatter } from '@/format';
import { i18n } from '@/i18n';
import { optionalDate, optionalText, requiredDate, requiredNumber } from '@/ui/form';

import { ENTRY_CATEGORIES } from './categories';
import type { EntryFields } from './collection';
import { RECURRENCES } from './recurrence';

export const entryFormSchema = z
  .object({
    category: z
      .enum(ENTRY_CATEGORIES)
      .nullable()
      .pipe(z.enum(ENTRY_CATEGORIES, { error: () => i18n.t('statement:form.errors.category') })),
    amount: requiredNumber({ kind: 'amount', max: 10_000_000 }),
    label: optionalText({ maxLength: 80 }),
    date: requiredDate(),
    recurrence: z.enum(RECURRENCES).nullable(),
    endDate: optionalDate(),
  })
  .transform((fields) => ({ ...fields, endDate: fields.recurrence && fields.endDate }))
  .superRefine((fields, context) => {
    function addError(name: string, error: 'dateRange' | 'endBeforeStart'): void {
      const message = i18n.t(`statement:form.errors.${error}`);
      context.addIssue({ code: 'custom', path: [name], message });
    }

    if (fields.endDate && fields.endDate < fields.date) addError('endDate', 'endBeforeStart');
    for (const name of ['date', 'endDate'] as const) {
      const date = fields[name];
      if (date && (date < MIN_DATE || date > MAX_DATE)) addError(name, 'dateRange');
    }
  });

export function buildFormValues(
  fields: Partial<EntryFields>,
  { formatInput }: Formatter,
): z.input<typeof entryFormSchema> {
  return {
    category: fields.category ?? null,
    amount: formatInput(fields.amount, 'amount'),
    label: fields.label ?? '',
    date: fields.date ?? getToday(),
    recurrence: fields.recurrence ?? null,
    endDate: fields.endDate ?? null,
  };
}
