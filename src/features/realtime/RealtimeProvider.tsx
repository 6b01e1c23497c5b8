import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectUserId, type ApiServices } from '@/api';

import { openConnection, type EventListener, type EventName } from './openConnection';

const ListenersContext = createContext<Set<EventListener> | null>(null);

/** Holds one socket for as long as a user is signed in. */
export function RealtimeProvider({ children }: PropsWithChildren): ReactElement {
  const dispatch = useDispatch<ThunkDispatch<unknown, ApiServices, UnknownAction>>();
  const userId = useSelector(selectUserId);
  const [listeners] = useState(() => new Set<EventListener>());

  useEffect(() => {
    if (userId === null) return undefined;
    return dispatch(
      openConnection((...event) => listeners.forEach((listener) => listener(...event))),
    );
  }, [dispatch, listeners, userId]);

  return <ListenersContext value={listeners}>{children}</ListenersContext>;
}

/** Calls `onEvent` on each `eventName`. An event sent while disconnected is not delivered. */
export function useSocketEvent(eventName: EventName, onEvent: (payload: unknown) => void): void {
  const listeners = use(ListenersContext);
  if (!listeners) throw new Error('useSocketEvent requires a RealtimeProvider ancestor.');

  useEffect(() => {
    const listener: EventListener = (receivedName, payload) => {
      if (receivedName === eventName) onEvent(payload);
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [eventName, listeners, onEvent]);
}
