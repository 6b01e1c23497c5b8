import type { ChatEvent, ChatMessageResponse } from '@/api';
import type { IconName } from '@/ui';

export type EventSubject = 'visit' | 'offer' | 'sale';

export const EVENT_ICONS: Record<EventSubject, IconName> = {
  visit: 'calendar-outline',
  offer: 'pricetag-outline',
  sale: 'key-outline',
};

/** An event's name starts with the kind of its subject. */
export function getEventSubject(event: ChatEvent): EventSubject {
  return event.split('_')[0] as EventSubject;
}

/** Every other event supersedes the previous one of its kind. A thread has one sale card. */
const OPENING_EVENTS: ChatEvent[] = ['visit_proposed', 'offer_made'];

/** Returns the ids of the events that no later one supersedes. `messages` are newest first. */
export function getCardMessageIds(messages: ChatMessageResponse[]): Set<string> {
  const cardMessageIds = new Set<string>();
  const nextEvents: Partial<Record<EventSubject, ChatEvent>> = {};
  for (const { id, event } of messages) {
    if (!event) continue;
    const subject = getEventSubject(event);
    const nextEvent = nextEvents[subject];
    if (!nextEvent || OPENING_EVENTS.includes(nextEvent)) cardMessageIds.add(id);
    nextEvents[subject] = event;
  }
  return cardMessageIds;
}
