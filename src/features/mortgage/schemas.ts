import round from 'lodash/round';
import { z } from 'zod';

import type {
  MortgageResponse,
  MortgageTermsRequest,
  PrepaymentKeeps,
  PrepaymentRequest,
  RateChangeRequest,
} from '@/api';
import { MAX_AMOUNT_EUR } from '@/features/homeAttributes';
import type { Formatter } from '@/format';
import { i18n } from '@/i18n';
import { requiredDate, requiredNumber } from '@/ui/form';

import { getLoanStatus } from './loanStatus';

export const MIN_START_DATE = '1950-01-01';
export const MAX_START_DATE = '2099-12-31';
const MAX_TERM_MONTHS = 600;
const MAX_TERM_YEARS = MAX_TERM_MONTHS / 12;
const MONTHS_PER_UNIT = { years: 12, months: 1 };

export const amountSchema = requiredNumber({ kind: 'amount', min: 1, max: MAX_AMOUNT_EUR });
export const rateSchema = requiredNumber({ kind: 'rate', max: 30 });
export const termYearsSchema = requiredNumber({ kind: 'integer', min: 1, max: MAX_TERM_YEARS });
export const termMonthsSchema = requiredNumber({ kind: 'integer', min: 1, max: MAX_TERM_MONTHS });

/** The fields that determine the payment, which the form previews before a date is chosen. */
export const paymentInputsSchema = z
  .object({
    principal: amountSchema,
    annualRatePct: rateSchema,
    term: termMonthsSchema,
    termUnit: z.enum(['years', 'months']),
  })
  .transform(({ term, termUnit, ...fields }) => ({
    ...fields,
    termMonths: term * MONTHS_PER_UNIT[termUnit],
  }))
  .refine(({ termMonths }) => termMonths <= MAX_TERM_MONTHS, {
    path: ['term'],
    error: () => i18n.t('mortgage:errors.termTooLong'),
  });

export type TermsValues = z.input<typeof paymentInputsSchema> & { startDate: string | null };

export const termsSchema: z.ZodType<MortgageTermsRequest, TermsValues> = paymentInputsSchema.and(
  z.object({
    startDate: requiredDate().refine((date) => date >= MIN_START_DATE && date <= MAX_START_DATE, {
      error: () => i18n.t('mortgage:errors.startDateOutOfRange'),
    }),
  }),
);

export function buildTermsValues(
  terms: MortgageTermsRequest | null,
  { formatInput }: Formatter,
): TermsValues {
  const termUnit = terms && terms.termMonths % 12 !== 0 ? 'months' : 'years';
  return {
    principal: formatInput(terms?.principal, 'amount'),
    annualRatePct: formatInput(terms?.annualRatePct, 'rate'),
    term: formatInput(terms && terms.termMonths / MONTHS_PER_UNIT[termUnit], 'integer'),
    termUnit,
    startDate: terms?.startDate ?? null,
  };
}

function createEventDateSchema(mortgage: MortgageResponse): z.ZodType<string, string | null> {
  const { endDate } = getLoanStatus(mortgage, mortgage.startDate);
  return requiredDate()
    .refine((date) => date >= mortgage.startDate, {
      error: () => i18n.t('mortgage:errors.beforeStart'),
    })
    .refine((date) => date < endDate, {
      abort: true,
      error: () => i18n.t('mortgage:errors.afterEnd'),
    });
}

/** `mortgage` must not contain the rate change that is being edited. */
export function createRateChangeSchema(
  mortgage: MortgageResponse,
): z.ZodType<RateChangeRequest, { date: string | null; annualRatePct: string }> {
  return z.object({ date: createEventDateSchema(mortgage), annualRatePct: rateSchema });
}

/** `mortgage` must not contain the prepayment that is being edited. */
export function createPrepaymentSchema(
  mortgage: MortgageResponse,
  { formatEuros }: Formatter,
): z.ZodType<PrepaymentRequest, { date: string | null; amount: string; keeps: PrepaymentKeeps }> {
  return z
    .object({
      date: createEventDateSchema(mortgage),
      amount: amountSchema,
      keeps: z.enum(['term', 'payment']),
    })
    .superRefine(({ date, amount }, context) => {
      const balance = round(getLoanStatus(mortgage, date).balance, 2);
      if (amount > balance) {
        const message = i18n.t('mortgage:errors.aboveBalance', {
          balance: formatEuros(balance, { cents: true }),
        });
        context.addIssue({ code: 'custom', path: ['amount'], message });
      }
    });
}
