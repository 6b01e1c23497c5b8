import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/features/homes';
import { EmptyView, Page } from '@/ui';

import { useEntries } from './collection';
import { EntriesFallback } from './EntriesFallback';
import { EntryForm } from './EntryForm';
import { getEntriesHref } from './hrefs';

export function EditEntryScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('statement');
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const query = useEntries(home.id);
  const entry = query.records?.find(({ id }) => id === entryId);
  const parentHref = getEntriesHref(home.id);

  if (entry) return <EntryForm key={entry.id} home={home} entry={entry} />;
  return (
    <Page title={t('form.editTitle')} subtitle={home.address} parentHref={parentHref}>
      {query.isComplete && !query.isFetching ? (
        <EmptyView
          icon="swap-vertical"
          title={t('entries.notFoundTitle')}
          message={t('entries.notFoundMessage')}
          action={{ label: t('entries.showAll'), onPress: () => router.dismissTo(parentHref) }}
        />
      ) : (
        <EntriesFallback query={query} />
      )}
    </Page>
  );
}
