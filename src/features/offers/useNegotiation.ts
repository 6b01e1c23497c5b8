import { api, useGetNegotiationQuery, type ChatResponse, type NegotiationResponse } from '@/api';
import { useCurrentTime } from '@/format';
import { useAppDispatch } from '@/store';

import { canMakeOffer } from './offerRules';

/** Returns a function that caches a mutation's response, or rejects with its `ApiError`. */
export function useCacheNegotiation(): (request: {
  unwrap(): Promise<NegotiationResponse>;
}) => Promise<void> {
  const dispatch = useAppDispatch();
  return async (request) => {
    const negotiation = await request.unwrap();
    const { threadId } = negotiation;
    dispatch(api.util.updateQueryData('getNegotiation', { threadId }, () => negotiation));
  };
}

export function useCanMakeOffer(chat: ChatResponse): boolean {
  const { data: negotiation } = useGetNegotiationQuery({ threadId: chat.id });
  return canMakeOffer(chat, negotiation, useCurrentTime());
}
