import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { optionalNumber, requiredDate, requiredNumber } from '@/ui/form';

import { BILL_CATEGORIES } from '../categories';
import { countDays } from '../spreading';

export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';
const MAX_PERIOD_DAYS = 1827;

const periodDate = requiredDate().refine((date) => date >= MIN_DATE && date <= MAX_DATE, {
  error: () => i18n.t('bills:errors.yearOutOfRange'),
});

const periodSchema = z.object({ periodStart: periodDate, periodEnd: periodDate });

/** Lets the period be checked while another field, such as an empty amount, is invalid. */
function hasValidDates({ value }: { value: unknown }): boolean {
  return periodSchema.safeParse(value).success;
}

export const billFormSchema = z
  .object({
    category: z
      .enum(BILL_CATEGORIES)
      .nullable()
      .pipe(z.enum(BILL_CATEGORIES, { error: () => i18n.t('bills:errors.categoryRequired') })),
    amount: requiredNumber({ kind: 'amount', max: 10_000_000 }),
    isCreditNote: z.boolean(),
    ...periodSchema.shape,
    consumption: optionalNumber({ kind: 'measure', max: 50_000 }),
    unit: z.string().nullable(),
  })
  .refine((period) => countDays(period) >= 1, {
    path: ['periodEnd'],
    when: hasValidDates,
    error: () => i18n.t('bills:errors.endBeforeStart'),
  })
  .refine((period) => countDays(period) <= MAX_PERIOD_DAYS, {
    path: ['periodEnd'],
    when: hasValidDates,
    error: () => i18n.t('bills:errors.periodTooLong'),
  })
  .refine(({ consumption, unit }) => consumption === null || unit !== null, {
    path: ['unit'],
    error: () => i18n.t('bills:errors.unitRequired'),
  })
  .transform((fields) => ({ ...fields, unit: fields.consumption === null ? null : fields.unit }));

export type BillFormValues = z.input<typeof billFormSchema>;
export type BillFields = z.output<typeof billFormSchema>;

export interface BillFieldProps {
  form: UseFormReturn<BillFormValues, unknown, BillFields>;
}
