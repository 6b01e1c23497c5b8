import isMatch from 'lodash/isMatch';
import isNil from 'lodash/isNil';
import pick from 'lodash/pick';

import type { UpdateBillRequest } from '@/api';
import type { Formatter } from '@/format';

import type { BillFields, BillFormValues } from './schema';
import { CATEGORY_UNITS } from '../categories';
import type { Bill } from '../collection';

/** The fields of a group are sent together, so that two phones' edits never merge within one. */
const FIELD_GROUPS: (keyof BillFields)[][] = [
  ['category'],
  ['amount'],
  ['isCreditNote'],
  ['periodStart', 'periodEnd'],
  ['consumption', 'unit'],
];

/** A null field starts empty. An omitted category or period starts with a suggestion. */
export type InitialBill = { [Name in keyof BillFields]?: BillFields[Name] | null };

export function buildFormValues(
  { category = 'electricity', ...bill }: InitialBill,
  { formatInput }: Formatter,
): BillFormValues {
  // The unit of a given consumption is never guessed.
  const usualUnit = category && isNil(bill.consumption) ? CATEGORY_UNITS[category][0] : null;
  return {
    category,
    amount: formatInput(bill.amount, 'amount'),
    isCreditNote: bill.isCreditNote ?? false,
    periodStart: bill.periodStart ?? null,
    periodEnd: bill.periodEnd ?? null,
    consumption: formatInput(bill.consumption, 'measure'),
    unit: bill.unit ?? usualUnit ?? null,
  };
}

export function getChangedFields(original: BillFields, fields: BillFields): UpdateBillRequest {
  const changedGroups = FIELD_GROUPS.filter((names) => !isMatch(original, pick(fields, names)));
  return pick(fields, changedGroups.flat());
}

/** Reports whether saving `fields` under `billId` would make it equal to a bill that it was not. */
export function isNewDuplicate(bills: Bill[], billId: string, fields: BillFields): boolean {
  const identity = pick(fields, 'category', 'amount', 'isCreditNote', 'periodStart', 'periodEnd');
  const matches = bills.filter((bill) => isMatch(bill, identity));
  return matches.length > 0 && matches.every(({ id }) => id !== billId);
}
