import type { Href } from 'expo-router';

export function getQuotesHref(homeId: string): Href {
  return { pathname: '/homes/[homeId]/renovation', params: { homeId } };
}

export function getNewQuoteHref(homeId: string): Href {
  return { pathname: '/homes/[homeId]/renovation/new', params: { homeId } };
}

export function getQuoteHref(homeId: string, quoteId: string): Href {
  return { pathname: '/homes/[homeId]/renovation/[quoteId]', params: { homeId, quoteId } };
}
