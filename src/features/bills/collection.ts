import type { BillResponse, CreateBillRequest, UpdateBillRequest } from '@/api';
import { i18n } from '@/i18n';
import { defineCollection } from '@/offline';

import { formatPeriod } from './billText';

type BillRecord = Omit<BillResponse, 'homeId'>;
export type Bill = BillRecord & { isWaiting: boolean };

export const billCollection = defineCollection<
  BillRecord,
  Required<CreateBillRequest>,
  UpdateBillRequest,
  string
>({
  getPath: (homeId) => `/homes/${homeId}/bills`,
  buildRecord: (input, queuedAt) => ({ ...input, createdAt: queuedAt }),
  describeRecord: (bill, formatter) =>
    [
      i18n.t(`bills:categories.${bill.category}`),
      formatter.formatEuros(bill.amount, { cents: true }),
      formatPeriod(bill, formatter),
    ].join(' · '),
  getCorrectionPath: ({ kind, recordId }, homeId) =>
    `/homes/${homeId}/bills/${kind === 'create' ? 'new' : recordId}`,
});

export const useBills = billCollection.useRecords;
export const useBillActions = billCollection.useActions;
