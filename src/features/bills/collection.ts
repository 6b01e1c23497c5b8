import type { BillResponse, CreateBillRequest, UpdateBillRequest } from '@/api';
import { defineCollection } from '@/offline';

export type Bill = Omit<BillResponse, 'homeId'> & { isWaiting: boolean };

export const billCollection = defineCollection<
  Omit<Bill, 'isWaiting'>,
  Required<CreateBillRequest>,
  UpdateBillRequest,
  string
>({
  getPath: (homeId) => `/homes/${homeId}/bills`,
  buildRecord: (input, queuedAt) => ({ ...input, createdAt: queuedAt }),
});

export const useBills = billCollection.useRecords;
export const useBillActions = billCollection.useActions;
