import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequestErrorView, type ChatResponse } from '@/api';
import { useIsOnline } from '@/offline';
import { EmptyView, Notice, Page, useBottomClearance, useRefreshControl } from '@/ui';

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

export function InboxScreen(): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const isOnline = useIsOnline();
  const { chats, error, isFetching, isFetchingNextPage, fetchNextPage, refetch } = useInbox();
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(refetch);
  const hasChats = chats !== undefined && chats.length > 0;
  const hasRefreshFailed = chats !== undefined && error !== undefined && isOnline;

  function renderContent(): ReactElement {
    if (hasChats) {
      return (
        <FlashList
          keyboardShouldPersistTaps="handled"
          data={chats}
          keyExtractor={({ id }) => id}
          renderItem={renderChat}
          // The default would leave a thread that moves to the top above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: bottomClearance }}
          ListFooterComponent={
            <View className="px-4 pt-1">
              {isFetchingNextPage && <InboxSkeleton rowCount={1} />}
            </View>
          }
          onEndReached={fetchNextPage}
          refreshControl={refreshControl}
        />
      );
    }
    if (chats) {
      return (
        <EmptyView
          icon="chatbubbles-outline"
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
      );
    }
    if (!error) return <InboxSkeleton rowCount={5} />;
    return (
      <RequestErrorView
        title={t('inbox.loadFailed')}
        error={error}
        retrying={isFetching}
        onRetry={refetch}
      />
    );
  }

  return (
    <Page
      title={t('title')}
      scroll={!hasChats}
      padded={!hasChats}
      onRefresh={refetch}
      pinned={
        hasRefreshFailed && (
          <Notice
            tone="warning"
            message={t('refreshFailed')}
            action={{ label: t('common:retry'), onPress: refetch }}
          />
        )
      }
    >
      {renderContent()}
    </Page>
  );
}
