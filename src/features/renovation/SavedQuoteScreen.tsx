import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/features/homes';
import { EmptyView, Page } from '@/ui';

import { useQuotes } from './collection';
import { getQuotesHref } from './hrefs';
import { QuotePage } from './QuotePage';
import { QuotesFallback } from './QuotesFallback';

export function SavedQuoteScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('renovation');
  const { quoteId } = useLocalSearchParams<{ quoteId: string }>();
  const query = useQuotes(home.id);
  const quote = query.records?.find(({ id }) => id === quoteId);
  const parentHref = getQuotesHref(home.id);

  if (quote) return <QuotePage home={home} quote={quote} />;
  return (
    <Page title={t('quote.title')} subtitle={home.address} parentHref={parentHref}>
      {query.isComplete && !query.isFetching && !query.error ? (
        <EmptyView
          scene="renovation"
          title={t('quote.notFoundTitle')}
          message={t('quote.notFoundMessage')}
          action={{ label: t('quote.showAll'), onPress: () => router.dismissTo(parentHref) }}
        />
      ) : (
        <QuotesFallback query={query} />
      )}
    </Page>
  );
}
