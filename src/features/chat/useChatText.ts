import moment from 'moment';
import { useTranslation } from 'react-i18next';

import type { ChatEvent, ChatMessageResponse, ChatResponse, ListingStatus } from '@/api';
import { useFormatter } from '@/format';

const LISTING_STATUS_KEYS: Partial<Record<ListingStatus, 'listingSold' | 'listingUnderOffer'>> = {
  sold: 'listingSold',
  under_offer: 'listingUnderOffer',
};

interface ChatText {
  /** The counterpart's name, or their role when they have none. */
  getCounterpartName: (chat: ChatResponse) => string;
  /** `Pigneto · 75 m² · €236,000` */
  describeListing: (chat: ChatResponse) => string;
  /** The body, the title of a shared document, or a note that the content is gone. */
  getMessageText: (message: Pick<ChatMessageResponse, 'body' | 'kind' | 'share'>) => string;
  /** `You proposed a visit`, or `Visit proposed` for an event of the counterpart. */
  getEventText: (event: ChatEvent, isOwn: boolean) => string;
  /** `Today`, `Yesterday`, `1 Mar`, or `1 Mar 2026` in another year. */
  formatDay: (instant: string) => string;
}

export function useChatText(): ChatText {
  const { t } = useTranslation('chat');
  const { formatArea, formatDate, formatDayAndMonth, formatEuros } = useFormatter();

  return {
    getCounterpartName({ counterpart, role }) {
      if (!counterpart) return t('counterpart.deleted');
      return (
        counterpart.displayName ?? t(role === 'buyer' ? 'counterpart.seller' : 'counterpart.buyer')
      );
    },
    describeListing({ listing }) {
      if (!listing) return t('listingUnavailable');
      const priceOrStatus =
        'priceEur' in listing && listing.status === 'active'
          ? formatEuros(listing.priceEur)
          : t(LISTING_STATUS_KEYS[listing.status] ?? 'listingOffMarket');
      return [listing.zoneName, formatArea(listing.areaM2), priceOrStatus].join(' · ');
    },
    getMessageText: ({ body, kind, share }) =>
      body || share?.title || t(kind === 'document' ? 'documentRemoved' : 'messageDeleted'),
    getEventText: (event, isOwn) => t(`event.${event}.${isOwn ? 'own' : 'other'}`),
    formatDay(instant) {
      if (moment().isSame(instant, 'day')) return t('today');
      if (moment().subtract(1, 'day').isSame(instant, 'day')) return t('yesterday');
      return moment().isSame(instant, 'year') ? formatDayAndMonth(instant) : formatDate(instant);
    },
  };
}
