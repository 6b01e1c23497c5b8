import { router } from 'expo-router';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChatResponse } from '@/api';
import { getInitials, useFormatter } from '@/format';
import { useSession } from '@/store';
import { Card, Icon, Text } from '@/ui';

import { getDeliveryStatus } from './chatRules';
import { EVENT_ICONS, getEventSubject } from './events';
import { ListingThumbnail } from './ListingThumbnail';
import { DeliveryMark, VerifiedMark } from './marks';
import { useChatText } from './useChatText';

const MAX_SHOWN_COUNT = 99;

function Avatar({ counterpart }: Pick<ChatResponse, 'counterpart'>): ReactElement {
  const initials = getInitials(counterpart?.displayName ?? '');
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-accent-tint">
      {initials ? (
        <Text weight="semibold" color="accent" allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={20} color="accent" />
      )}
    </View>
  );
}

function Preview({ chat }: { chat: ChatResponse }): ReactElement {
  const { t } = useTranslation('chat');
  const { userId } = useSession();
  const { getEventText, getMessageText } = useChatText();
  const { lastMessage, unreadCount } = chat;
  const isDocument = lastMessage?.kind === 'document';
  const event = lastMessage?.event;
  const isOwn = lastMessage?.senderId === userId;
  const status = isOwn && !event && getDeliveryStatus(chat, lastMessage);
  const messageText = lastMessage ? getMessageText(lastMessage) : t('inbox.noMessages');

  return (
    <View className="flex-row items-center gap-1">
      {status && <DeliveryMark status={status} color={status === 'read' ? 'accent' : 'muted'} />}
      {isDocument && <Icon name="document-lock-outline" size={15} color="secondary" />}
      {event && <Icon name={EVENT_ICONS[getEventSubject(event)]} size={15} color="secondary" />}
      <Text
        variant="label"
        weight={unreadCount > 0 ? 'semibold' : 'regular'}
        color={unreadCount > 0 ? 'foreground' : 'secondary'}
        numberOfLines={1}
        className="flex-1"
      >
        {event ? getEventText(event, isOwn) : messageText}
      </Text>
      {unreadCount > 0 && (
        <View
          role="img"
          aria-label={t('inbox.unreadCount', { unreadCount })}
          className="min-h-5 min-w-5 items-center justify-center rounded-full bg-accent-fill px-1.5"
        >
          <Text variant="caption" weight="bold" color="white" maxFontSizeMultiplier={1.4}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

export function InboxRow({ chat }: { chat: ChatResponse }): ReactElement {
  const { formatTime } = useFormatter();
  const { getCounterpartName, describeListing, formatDay } = useChatText();
  const { counterpart, lastActivityAt } = chat;
  const isToday = moment().isSame(lastActivityAt, 'day');

  return (
    <Card
      padded={false}
      className="flex-row items-center gap-3 p-3"
      onPress={() => router.navigate(`/chats/${chat.id}`)}
    >
      <Avatar counterpart={counterpart} />
      <View className="flex-1 gap-px">
        <View className="flex-row items-center gap-1">
          <Text weight="semibold" numberOfLines={1} className="shrink">
            {getCounterpartName(chat)}
          </Text>
          {counterpart?.isVerified && <VerifiedMark size={15} />}
          <Text
            variant="caption"
            color={chat.unreadCount > 0 ? 'accent' : 'muted'}
            className="ml-auto shrink-0 pl-1"
          >
            {isToday ? formatTime(lastActivityAt) : formatDay(lastActivityAt)}
          </Text>
        </View>
        <Text variant="caption" color="muted" numberOfLines={2} className="mb-0.5">
          {describeListing(chat)}
        </Text>
        <Preview chat={chat} />
      </View>
      <ListingThumbnail listing={chat.listing} />
    </Card>
  );
}
