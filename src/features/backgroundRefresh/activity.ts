import type { AlertPage, ChatMessageResponse, ChatResponse } from '@/api';

export type Alert = AlertPage['items'][number];
export type UnreadChat = ChatResponse & { lastMessage: ChatMessageResponse };

/** The unread alerts, and the threads that end in an unread message or event. */
export interface Activity {
  alerts: Alert[];
  chats: UnreadChat[];
}

export function getUnreadActivity(
  alerts: Alert[],
  chats: ChatResponse[],
  userId: string,
): Activity {
  return {
    alerts: alerts.filter(({ read }) => !read),
    chats: chats.filter(
      (chat): chat is UnreadChat =>
        chat.unreadCount > 0 &&
        chat.lastMessage !== null &&
        chat.lastMessage.senderId !== userId &&
        chat.lastMessage.kind !== 'deleted',
    ),
  };
}

export function getActivityIds({ alerts, chats }: Activity): string[] {
  return [...alerts.map(({ id }) => id), ...chats.map(({ lastMessage }) => lastMessage.id)];
}

export function omitActivity({ alerts, chats }: Activity, omittedIds: string[]): Activity {
  return {
    alerts: alerts.filter(({ id }) => !omittedIds.includes(id)),
    chats: chats.filter(({ lastMessage }) => !omittedIds.includes(lastMessage.id)),
  };
}
