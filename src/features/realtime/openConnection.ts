import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { addTagTypes, api, sendApiRequest, type ApiServices } from '@/api';

/** The server's events other than `invalidate`. */
const EVENT_NAMES = ['aiJob', 'alertRaised', 'chatMessage', 'chatRead'] as const;

export type EventName = (typeof EVENT_NAMES)[number];
export type EventListener = (eventName: EventName, payload: unknown) => void;

/** A server tag names the generated queries of a domain, and the collection at `/<tag>`. */
function toCacheTags(serverTags: string[]): Parameters<typeof api.util.invalidateTags>[0] {
  return [
    ...addTagTypes.filter((tag) => serverTags.includes(tag)),
    ...serverTags.map((tag) => ({ type: 'collection' as const, id: `/${tag}` })),
  ];
}

/** Opens a socket that keeps the cache current. Returns the function that closes it. */
export function openConnection(
  onEvent: EventListener,
): ThunkAction<() => void, unknown, ApiServices, UnknownAction> {
  return (dispatch, _getState, { apiClient, socketFactory }) => {
    let wasInterrupted = false;

    /** The request refreshes an expired token, and ends a revoked session. */
    async function verifySession(): Promise<void> {
      await dispatch(sendApiRequest({ url: '/me' }));
    }

    const socket = socketFactory.connect({
      async getAuth() {
        if (wasInterrupted) await verifySession();
        return { token: apiClient.getAccessToken() };
      },
    });

    socket.addListener('connect_error', () => (wasInterrupted = true));
    socket.addListener('disconnect', (reason) => {
      wasInterrupted = true;
      if (reason === 'io server disconnect') void verifySession();
    });
    socket.addListener('connect', () => {
      if (wasInterrupted) dispatch(api.util.invalidateTags([...addTagTypes, 'collection']));
    });
    socket.addListener('invalidate', (payload) => {
      const { tags } = payload as { tags: string[] };
      dispatch(api.util.invalidateTags(toCacheTags(tags)));
    });
    for (const eventName of EVENT_NAMES) {
      socket.addListener(eventName, (payload) => onEvent(eventName, payload));
    }

    return () => socket.close();
  };
}
