import moment from 'moment';

import type {
  ChatResponse,
  NegotiationResponse,
  OfferResponse,
  OfferStatus,
  SaleResponse,
} from '@/api';

/** A cached offer stays `open` after its expiry. `now` is in milliseconds since the epoch. */
export function getOfferStatus({ status, expiresAt }: OfferResponse, now: number): OfferStatus {
  return status === 'open' && Date.parse(expiresAt) <= now ? 'expired' : status;
}

export function findOpenOffer(
  { offers }: NegotiationResponse,
  now: number,
): OfferResponse | undefined {
  return offers.find((offer) => getOfferStatus(offer, now) === 'open');
}

/** Returns the sale that is in progress or completed. */
export function findStandingSale({ sales }: NegotiationResponse): SaleResponse | undefined {
  return sales.find(({ status }) => status !== 'cancelled');
}

export function getAskingPrice({ listing }: ChatResponse): number | null {
  return listing && 'priceEur' in listing ? listing.priceEur : null;
}

/** Other buyers can negotiate a listing that is under offer, in case its sale fails. */
export function isNegotiable({ listing, readOnlyReason }: ChatResponse): boolean {
  return !readOnlyReason && (listing?.status === 'active' || listing?.status === 'under_offer');
}

export function canMakeOffer(
  chat: ChatResponse,
  negotiation: NegotiationResponse | undefined,
  now: number,
): boolean {
  if (chat.role !== 'buyer' || !isNegotiable(chat)) return false;
  return !negotiation || (!findOpenOffer(negotiation, now) && !findStandingSale(negotiation));
}

interface TimeLeft {
  unit: 'days' | 'hours' | 'minutes';
  count: number;
}

export function getTimeLeft({ expiresAt }: OfferResponse, now: number): TimeLeft {
  const duration = moment.duration(Date.parse(expiresAt) - now);
  if (duration.asHours() >= 48) return { unit: 'days', count: Math.round(duration.asDays()) };
  if (duration.asHours() >= 1) return { unit: 'hours', count: Math.round(duration.asHours()) };
  return { unit: 'minutes', count: Math.ceil(duration.asMinutes()) };
}
