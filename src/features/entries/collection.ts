import type { EntryResponse, UpdateEntryRequest } from '@/api';
import { i18n } from '@/i18n';
import { defineCollection } from '@/offline';

type EntryRecord = Omit<EntryResponse, 'homeId'>;

export type Entry = EntryRecord & { isWaiting: boolean };
export type EntryFields = Required<UpdateEntryRequest>;

export const entryCollection = defineCollection<
  EntryRecord,
  EntryFields & { id: string },
  UpdateEntryRequest,
  string
>({
  getPath: (homeId) => `/homes/${homeId}/entries`,
  buildRecord: (input, queuedAt) => ({ ...input, createdAt: queuedAt }),
  describeRecord: ({ label, category, amount }, { formatEuros }) =>
    `${label ?? i18n.t(`statement:categories.${category}`)} · ${formatEuros(amount, { cents: true })}`,
  getCorrectionPath: ({ kind, recordId }, homeId) =>
    `/homes/${homeId}/entries/${kind === 'create' ? 'new' : recordId}`,
});

export const useEntries = entryCollection.useRecords;
export const useEntryActions = entryCollection.useActions;
