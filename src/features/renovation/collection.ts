import type { QuoteResponse } from '@/api';
import { i18n } from '@/i18n';
import { defineCollection } from '@/offline';

export function getQuotesPath(homeId: string): string {
  return `/homes/${homeId}/renovation-quotes`;
}

/** A paid job creates each quote, so the queue only deletes them. */
export const quoteCollection = defineCollection<QuoteResponse, never, never, string>({
  getPath: getQuotesPath,
  buildRecord: (input) => input,
  describeRecord: ({ total }, { formatEuros }) =>
    `${i18n.t('renovation:quote.title')} · ${formatEuros(total)}`,
});

export const useQuotes = quoteCollection.useRecords;
export const useQuoteActions = quoteCollection.useActions;
