import type { ChatResponse, ChatMessageResponse } from '@/api';
import type { OutboxEntry } from '@/offline';

import { getDeliveryStatus } from './chatRules';
import { getCardMessageIds } from './events';

export type MessageInput = Pick<ChatMessageResponse, 'id' | 'body'>;
export type UnsentMessage = OutboxEntry<MessageInput>;
export type DeliveryStatus = UnsentMessage['status'] | 'sent' | 'read';

interface MessageContent extends Pick<
  ChatMessageResponse,
  'id' | 'kind' | 'body' | 'sentAt' | 'share' | 'warning' | 'event' | 'subjectId'
> {
  /** Null for a message of the counterpart. */
  status: DeliveryStatus | null;
  unsent?: UnsentMessage;
}

export interface TimelineItem extends MessageContent {
  isFirstOfDay: boolean;
  /** True if the previous message has the same sender and day, and neither is an event. */
  isContinuation: boolean;
  /** True for an event that no later one supersedes. */
  hasCard: boolean;
}

interface TimelineSources {
  chat: ChatResponse;
  /** Newest first. */
  messages: ChatMessageResponse[];
  unsentMessages: UnsentMessage[];
  userId: string | null;
}

export function isOwnMessage({ status }: MessageContent): boolean {
  return status !== null;
}

/** Returns the messages oldest first, followed by those that the server does not have yet. */
export function buildTimeline({
  chat,
  messages,
  unsentMessages,
  userId,
}: TimelineSources): TimelineItem[] {
  const sentIds = new Set(messages.map(({ id }) => id));
  const cardMessageIds = getCardMessageIds(messages);
  const contents: MessageContent[] = [
    ...[...messages]
      .reverse()
      .map((message) =>
        message.senderId === userId
          ? { ...message, warning: null, status: getDeliveryStatus(chat, message) }
          : { ...message, status: null },
      ),
    ...unsentMessages
      .filter(({ input }) => !sentIds.has(input.id))
      .map((unsent) => ({
        ...unsent.input,
        kind: 'text' as const,
        sentAt: unsent.queuedAt,
        share: null,
        event: null,
        subjectId: null,
        warning: null,
        status: unsent.status,
        unsent,
      })),
  ];

  const localDays = contents.map(({ sentAt }) => new Date(sentAt).setHours(0, 0, 0, 0));

  return contents.map((content, index) => {
    const previous = contents[index - 1];
    const isSameDay = previous !== undefined && localDays[index] === localDays[index - 1];
    return {
      ...content,
      isFirstOfDay: !isSameDay,
      isContinuation:
        isSameDay &&
        !previous.event &&
        !content.event &&
        isOwnMessage(previous) === isOwnMessage(content),
      hasCard: cardMessageIds.has(content.id),
    };
  });
}
