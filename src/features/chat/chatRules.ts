import type { ChatResponse, ChatMessageResponse } from '@/api';

export const MAX_MESSAGE_LENGTH = 2000;

export interface ReadMark {
  threadId: string;
  userId: string | null;
  sequenceNumber: number;
}

function getLastSequenceNumber(chat: ChatResponse): number {
  return chat.lastMessage?.sequenceNumber ?? 0;
}

/** Returns `chat` as `userId` sees it after `message`. A repeated message changes nothing. */
export function applyMessage(
  chat: ChatResponse,
  message: ChatMessageResponse,
  userId: string | null,
): ChatResponse {
  if (message.sequenceNumber <= getLastSequenceNumber(chat)) return chat;
  const isUnread = message.senderId !== userId && message.sequenceNumber > chat.readSequenceNumber;
  return {
    ...chat,
    lastMessage: message,
    lastActivityAt: message.sentAt,
    unreadCount: chat.unreadCount + (isUnread ? 1 : 0),
  };
}

/** Returns `chat` as `userId` sees it after `mark`. A read position never moves back. */
export function applyReadMark(
  chat: ChatResponse,
  mark: ReadMark,
  userId: string | null,
): ChatResponse {
  const { sequenceNumber } = mark;
  if (mark.userId !== userId) {
    return {
      ...chat,
      counterpartReadSequenceNumber: Math.max(chat.counterpartReadSequenceNumber, sequenceNumber),
    };
  }
  const laterMessageCount = Math.max(0, getLastSequenceNumber(chat) - sequenceNumber);
  return {
    ...chat,
    readSequenceNumber: Math.max(chat.readSequenceNumber, sequenceNumber),
    unreadCount: Math.min(chat.unreadCount, laterMessageCount),
  };
}

export function getDeliveryStatus(
  chat: ChatResponse,
  message: ChatMessageResponse,
): 'sent' | 'read' {
  return message.sequenceNumber <= chat.counterpartReadSequenceNumber ? 'read' : 'sent';
}
