import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type NativeScrollEvent } from 'react-native';

import type { ChatResponse } from '@/api';
import { IconButton } from '@/ui';

import { MessageRow, type MessageActions } from './MessageRow';
import { isOwnMessage, type TimelineItem } from './timeline';

/** Within this fraction of the viewport from the end, the list follows new messages. */
const END_THRESHOLD = 0.2;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

interface MessageListProps extends MessageActions {
  chat: ChatResponse;
  items: TimelineItem[];
  header: ReactElement;
  onStartReached: () => void;
}

function getItemType({ event, hasCard, share }: TimelineItem): string {
  if (event) return hasCard ? 'card' : 'note';
  return share ? 'document' : 'text';
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= END_THRESHOLD * layoutMeasurement.height;
}

export function MessageList({
  chat,
  items,
  header,
  onStartReached,
  ...actions
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const lastItem = items.at(-1);
  const lastOwnId = lastItem && isOwnMessage(lastItem) ? lastItem.id : null;

  useEffect(() => {
    if (lastOwnId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastOwnId]);

  /** The keyboard and a growing composer shrink the viewport. */
  function keepEndVisible(): void {
    if (isAtEnd) listRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View className="flex-1" onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={getItemType}
        renderItem={({ item }) => <MessageRow chat={chat} item={item} {...actions} />}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingBottom: 12 }}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        // A card changes height when its record loads or changes, after the list has scrolled.
        onContentSizeChange={lastItem?.hasCard ? keepEndVisible : undefined}
        onStartReached={onStartReached}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
      />
      {!isAtEnd && (
        <IconButton
          icon="chevron-down"
          variant="card"
          label={t('thread.scrollToEnd')}
          className="absolute bottom-2 right-3"
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
        />
      )}
    </View>
  );
}
