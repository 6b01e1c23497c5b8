import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChatResponse, PagedQueryStatus } from '@/api';
import { CachedListPage } from '@/offline';
import { EmptyView, Notice, useBottomClearance, useRefreshControl } from '@/ui';

import { InboxRow } from './InboxRow';
import { InboxSkeleton } from './skeletons';
import { useInbox } from './useInbox';

function renderChat({ item }: { item: ChatResponse }): ReactElement {
  return (
    <View className="px-4 py-1">
      <InboxRow chat={item} />
    </View>
  );
}

function ChatList({
  chats,
  query,
}: {
  chats: ChatResponse[];
  query: PagedQueryStatus;
}): ReactElement {
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      data={chats}
      keyExtractor={({ id }) => id}
      renderItem={renderChat}
      // The default would leave a thread that moves to the top above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListFooterComponent={
        <View className="px-4 pt-1">
          {query.isFetchingNextPage && <InboxSkeleton rowCount={1} />}
        </View>
      }
      onEndReached={query.fetchNextPage}
      refreshControl={refreshControl}
    />
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const { chats, ...query } = useInbox();
  return (
    <CachedListPage
      title={t('title')}
      items={chats}
      query={query}
      errorTitle={t('inbox.loadFailed')}
      refreshFailedMessage={t('refreshFailed')}
      skeleton={<InboxSkeleton rowCount={5} />}
      emptyView={
        <EmptyView
          scene="chats"
          title={t('inbox.empty.title')}
          message={t('inbox.empty.message')}
          action={{ label: t('inbox.empty.action'), onPress: () => router.navigate('/market') }}
        >
          <Notice
            icon="shield-checkmark-outline"
            message={t('inbox.empty.note')}
            className="w-full max-w-[326px]"
          />
        </EmptyView>
      }
      renderList={(items) => <ChatList chats={items} query={query} />}
    />
  );
}
