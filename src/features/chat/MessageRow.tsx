import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage, type ChatResponse } from '@/api';
import { SharedDocumentBubble } from '@/features/documentSharing';
import { useFormatter } from '@/format';
import { Button, Icon, Notice, Text, Touchable, useAnnouncement } from '@/ui';

import { EventMessage } from './EventMessage';
import { DeliveryMark } from './marks';
import { TextBubble } from './TextBubble';
import { isOwnMessage, type TimelineItem, type UnsentMessage } from './timeline';
import { useChatText } from './useChatText';

interface UnsentActions {
  onRetry: (editId: string) => void;
  onDiscard: (editId: string) => void;
}

export interface MessageActions extends UnsentActions {
  onOpenMenu: (item: TimelineItem) => void;
  onReport: (item: TimelineItem) => void;
}

interface MessageRowProps extends MessageActions {
  chat: ChatResponse;
  item: TimelineItem;
}

/** The fields of a chat that each message or read mark changes. No row reads them. */
const ACTIVITY_FIELDS = [
  'lastMessage',
  'lastActivityAt',
  'unreadCount',
  'readSequenceNumber',
  'counterpartReadSequenceNumber',
] satisfies (keyof ChatResponse)[];

function DaySeparator({ instant }: { instant: string }): ReactElement {
  const { formatDay } = useChatText();
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="muted"
      className="self-center py-2"
    >
      {formatDay(instant)}
    </Text>
  );
}

function SendFailure({
  unsent,
  onRetry,
  onDiscard,
}: UnsentActions & { unsent: UnsentMessage }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const getErrorMessage = useErrorMessage();
  const { editId, error } = unsent;
  const message = error
    ? t('unsent.rejected', { reason: getErrorMessage(error) })
    : t('unsent.delayed');
  useAnnouncement(message);

  return (
    <View className="max-w-[82%] items-end">
      <Text variant="footnote" color={error ? 'danger' : 'warning'} className="text-right">
        {message}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-1">
        <Button
          size="small"
          variant="dangerText"
          label={t('common:delete')}
          onPress={() => onDiscard(editId)}
        />
        <Button
          size="small"
          variant="tinted"
          icon="refresh"
          label={t('common:retry')}
          onPress={() => onRetry(editId)}
        />
      </View>
    </View>
  );
}

function MessageContent({
  item,
  onOpenMenu,
  onReport,
  ...unsentActions
}: MessageActions & { item: TimelineItem }): ReactElement {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormatter();
  const { share, status, unsent, warning } = item;
  const isOwn = isOwnMessage(item);

  return (
    <>
      {share && <SharedDocumentBubble key={share.id} share={share} isOwn={isOwn} />}
      {share && item.body === '' ? (
        <Touchable
          accessibilityHint={t('messageMenu.open')}
          className="-mb-4 -mt-1 min-h-11 flex-row items-start gap-1 px-2 pt-1"
          onPress={() => onOpenMenu(item)}
        >
          <Text variant="caption" color="muted">
            {formatTime(item.sentAt)}
          </Text>
          {status ? (
            <DeliveryMark status={status} color="muted" />
          ) : (
            <Icon name="ellipsis-horizontal" size={15} color="muted" />
          )}
        </Touchable>
      ) : (
        <TextBubble item={item} onOpenMenu={() => onOpenMenu(item)} />
      )}
      {warning && (
        <Notice
          tone="warning"
          title={t(`warning.${warning}.title`)}
          message={t(`warning.${warning}.message`)}
          action={{ label: t('messageMenu.report'), onPress: () => onReport(item) }}
          className="w-[88%]"
        />
      )}
      {unsent && status !== 'waiting' && <SendFailure unsent={unsent} {...unsentActions} />}
    </>
  );
}

function arePropsEqual(previous: MessageRowProps, next: MessageRowProps): boolean {
  return isEqual(
    { ...previous, chat: omit(previous.chat, ACTIVITY_FIELDS) },
    { ...next, chat: omit(next.chat, ACTIVITY_FIELDS) },
  );
}

export const MessageRow = memo(function MessageRow({ chat, item, ...actions }: MessageRowProps) {
  return (
    <View
      className={`gap-1 px-4 ${isOwnMessage(item) ? 'items-end' : 'items-start'} ${item.isContinuation ? 'pt-1' : 'pt-2.5'}`}
    >
      {item.isFirstOfDay && <DaySeparator instant={item.sentAt} />}
      {item.event ? (
        <EventMessage chat={chat} item={item} event={item.event} />
      ) : (
        <MessageContent item={item} {...actions} />
      )}
    </View>
  );
}, arePropsEqual);
