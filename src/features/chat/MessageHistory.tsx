import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { pagedApi, RequestErrorView, type ChatResponse } from '@/api';
import { ReportSheet } from '@/features/reports';
import { useIsOnline, type Outbox } from '@/offline';
import { useSession } from '@/store';
import { EmptyView, Notice, RetryNotice } from '@/ui';

import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { MessagesSkeleton } from './skeletons';
import { buildTimeline, type MessageInput, type TimelineItem } from './timeline';
import { useMarkRead } from './useMarkRead';

interface MessageHistoryProps {
  chat: ChatResponse;
  outbox: Outbox<MessageInput>;
}

/** `item` outlasts `openSheet`, so that a closing sheet keeps its content. */
interface Selection {
  item: TimelineItem;
  openSheet: 'menu' | 'report' | null;
}

export function MessageHistory({ chat, outbox }: MessageHistoryProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const [selection, setSelection] = useState<Selection>();
  const { data, error, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    pagedApi.useGetMessageFeedInfiniteQuery(chat.id);
  const messages = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const items = useMemo(
    () => buildTimeline({ chat, messages, unsentMessages: outbox.entries, userId }),
    [chat, messages, outbox.entries, userId],
  );
  const openMenu = useCallback(
    (item: TimelineItem) => setSelection({ item, openSheet: 'menu' }),
    [],
  );
  const openReport = useCallback(
    (item: TimelineItem) => setSelection({ item, openSheet: 'report' }),
    [],
  );
  useMarkRead(chat, messages);

  const safetyNote = <Notice icon="shield-checkmark-outline" message={t('thread.safetyNote')} />;
  const hasRefreshFailed = error !== undefined && isOnline && items.length > 0;

  function closeSheet(): void {
    setSelection((current) => current && { ...current, openSheet: null });
  }

  function renderListHeader(): ReactElement | null {
    if (data && !hasNextPage) return safetyNote;
    if (!isOnline)
      return <Notice icon="cloud-offline-outline" message={t('thread.earlierOffline')} />;
    return error ? null : <ActivityIndicator aria-label={t('common:loading')} />;
  }

  function renderPlaceholder(): ReactElement {
    if (data) {
      return (
        <EmptyView
          scene="chats"
          title={t('inbox.noMessages')}
          message={t(chat.readOnlyReason ? 'thread.empty.readOnly' : `thread.empty.${chat.role}`)}
        >
          {!chat.readOnlyReason && <View className="w-full max-w-[326px]">{safetyNote}</View>}
        </EmptyView>
      );
    }
    return (
      <RequestErrorView
        title={t('thread.loadFailed')}
        error={error}
        retrying={isFetching}
        onRetry={refetch}
      />
    );
  }

  function renderContent(): ReactElement {
    if (items.length > 0) {
      return (
        <MessageList
          chat={chat}
          items={items}
          header={<View className="px-6 pt-4">{renderListHeader()}</View>}
          onStartReached={() => {
            if (hasNextPage) void fetchNextPage();
          }}
          onRetry={outbox.retryEntry}
          onDiscard={outbox.discardEntry}
          onOpenMenu={openMenu}
          onReport={openReport}
        />
      );
    }
    if (!data && !error) return <MessagesSkeleton />;
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, padding: 16 }}
      >
        {renderPlaceholder()}
      </ScrollView>
    );
  }

  return (
    <View className="flex-1 border-t border-track">
      {hasRefreshFailed && (
        <RetryNotice
          message={t('refreshFailed')}
          onRetry={isFetchNextPageError ? fetchNextPage : refetch}
          className="mx-4 my-2"
        />
      )}
      {renderContent()}
      {selection && (
        <>
          <MessageMenu
            visible={selection.openSheet === 'menu'}
            item={items.find(({ id }) => id === selection.item.id) ?? selection.item}
            onDiscard={outbox.discardEntry}
            onClose={closeSheet}
          />
          <ReportSheet
            target={
              selection.openSheet === 'report' ? { kind: 'message', id: selection.item.id } : null
            }
            onClose={closeSheet}
          />
        </>
      )}
    </View>
  );
}
