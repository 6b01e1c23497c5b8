import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChatEvent, ChatResponse } from '@/api';
import { OfferCard } from '@/features/offers';
import { SaleEventCard } from '@/features/sale';
import { VisitCard } from '@/features/visits';
import { useFormatter } from '@/format';
import { Icon, Text } from '@/ui';

import { EVENT_ICONS, getEventSubject } from './events';
import { isOwnMessage, type TimelineItem } from './timeline';
import { useChatText } from './useChatText';

interface EventMessageProps {
  chat: ChatResponse;
  item: TimelineItem;
  event: ChatEvent;
}

/** Shows the current state of the event's subject, or a note if a later event shows it. */
export function EventMessage({ chat, item, event }: EventMessageProps): ReactElement {
  const { formatTime } = useFormatter();
  const { getEventText } = useChatText();
  const subject = getEventSubject(event);
  const { subjectId } = item;

  if (!item.hasCard || !subjectId) {
    return (
      <View accessible className="flex-row items-center gap-1.5 self-center py-0.5">
        <Icon name={EVENT_ICONS[subject]} size={14} color="muted" />
        <Text variant="caption" color="muted" className="shrink">
          {`${getEventText(event, isOwnMessage(item))} · ${formatTime(item.sentAt)}`}
        </Text>
      </View>
    );
  }
  // The key resets a card's state when the list recycles its row.
  return (
    <View key={subjectId} className="self-stretch">
      {subject === 'visit' && <VisitCard chat={chat} visitId={subjectId} />}
      {subject === 'offer' && <OfferCard chat={chat} offerId={subjectId} />}
      {subject === 'sale' && <SaleEventCard chat={chat} saleId={subjectId} />}
    </View>
  );
}
