import type { Href } from 'expo-router';

export function getSaleTimelineHref(threadId: string): Href {
  return `/chats/${threadId}/sale`;
}
