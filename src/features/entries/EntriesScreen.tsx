import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getHomeHref, type Home } from '@/features/homes';
import { getToday } from '@/format';
import { SyncNotice } from '@/offline';
import { ActionBar, Button, EmptyView, Page, RetryNotice, useRefreshControl } from '@/ui';

import { useEntries, type Entry } from './collection';
import { EntriesFallback } from './EntriesFallback';
import { EntryCard } from './EntryCard';
import { getNewEntryHref } from './hrefs';
import { isRecurrenceActive } from './recurrence';

export function EntriesScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('statement');
  const query = useEntries(home.id);
  const refreshControl = useRefreshControl(query.refetch);
  const today = getToday();
  const [activeEntries, otherEntries] = partition(
    orderBy(query.records, ['date', 'createdAt'], ['desc', 'desc']),
    (entry) => isRecurrenceActive(entry, today),
  );
  const entries = [...activeEntries, ...otherEntries];
  const pageProps = {
    title: t('entries.title'),
    subtitle: home.address,
    parentHref: getHomeHref(home.id, 'finances'),
    footer: (
      <ActionBar>
        <Button
          className="flex-1"
          icon="add"
          label={t('entries.add')}
          onPress={() => router.navigate(getNewEntryHref(home.id))}
        />
      </ActionBar>
    ),
  };

  function getSectionTitle(entry: Entry): string | undefined {
    if (entry === activeEntries[0]) return t('entries.active');
    return entry === otherEntries[0] ? t('entries.other') : undefined;
  }

  if (entries.length === 0) {
    return (
      <Page {...pageProps} onRefresh={query.refetch}>
        <SyncNotice />
        {query.isComplete ? (
          <EmptyView
            scene="transfers"
            title={t('entries.emptyTitle')}
            message={t('entries.emptyMessage')}
          />
        ) : (
          <EntriesFallback query={query} />
        )}
      </Page>
    );
  }
  return (
    <Page {...pageProps} scroll={false} padded={false}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EntryCard homeId={home.id} entry={item} sectionTitle={getSectionTitle(item)} />
        )}
        ListHeaderComponent={
          <View className="gap-3">
            <SyncNotice />
            {!query.isComplete && query.error && (
              <RetryNotice message={t('incomplete')} onRetry={query.refetch} />
            )}
          </View>
        }
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
      />
    </Page>
  );
}
