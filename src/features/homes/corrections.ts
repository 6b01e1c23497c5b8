import type { UpdateHomeRequest } from '@/api';
import type { RejectedEdit } from '@/offline';

type FieldName = keyof UpdateHomeRequest;

const MORTGAGE_FIELDS: FieldName[] = ['rateChanges', 'prepayments', 'hasNoMortgage'];
const OWNERSHIP_FIELDS: FieldName[] = [
  'purchasePriceEur',
  'purchaseDate',
  'cadastralIncomeEur',
  'cadastralCategory',
  'isMainResidence',
  'ownershipSharePct',
];

/** Returns the path of the screen that produced a rejected edit of a home. */
export function getCorrectionPath({ kind, recordId, input }: RejectedEdit): string {
  const hasField = (name: FieldName): boolean => name in input;
  if (kind === 'create') return '/homes/new';
  if (kind === 'put') return `/homes/${recordId}/mortgage/edit`;
  if (MORTGAGE_FIELDS.some(hasField)) return `/homes/${recordId}/mortgage`;
  if (OWNERSHIP_FIELDS.some(hasField)) return `/homes/${recordId}/ownership`;
  return `/homes/${recordId}/edit`;
}
