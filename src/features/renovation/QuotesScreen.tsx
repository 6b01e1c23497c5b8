import { router } from 'expo-router';
import orderBy from 'lodash/orderBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHomeHref, type Home } from '@/features/homes';
import { ActionBar, Button, EmptyView, Page } from '@/ui';

import { useQuotes } from './collection';
import { getNewQuoteHref } from './hrefs';
import { QuoteCard } from './QuoteCard';
import { QuotesFallback } from './QuotesFallback';

export function QuotesScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('renovation');
  const query = useQuotes(home.id);

  return (
    <Page
      title={t('list.title')}
      subtitle={home.address}
      parentHref={getHomeHref(home.id, 'services')}
      onRefresh={query.refetch}
      footer={
        <ActionBar>
          <Button
            className="flex-1"
            icon="add"
            label={t('list.add')}
            onPress={() => router.push(getNewQuoteHref(home.id))}
          />
        </ActionBar>
      }
    >
      {!query.records && <QuotesFallback query={query} />}
      {query.records?.length === 0 && (
        <EmptyView
          scene="renovation"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      )}
      {orderBy(query.records, 'createdAt', 'desc').map((quote) => (
        <QuoteCard key={quote.id} quote={quote} />
      ))}
    </Page>
  );
}
