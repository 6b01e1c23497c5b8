import noop from 'lodash/noop';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/platform';
import { usePreferences } from '@/store';

import { NotificationOfferSheet } from './NotificationOfferSheet';

/** iOS cannot present a modal while the caller's own sheet is closing. */
const OFFER_DELAY_MS = 800;

const OfferContext = createContext<() => void>(noop);

/** Returns a function that explains notifications, once per installation, if the system can ask. */
export function useOfferNotifications(): () => void {
  return use(OfferContext);
}

export function NotificationOfferProvider({ children }: PropsWithChildren): ReactElement {
  const { notifications } = useServices();
  const { hasOfferedNotifications, markNotificationsOffered } = usePreferences();
  const [phase, setPhase] = useState<'idle' | 'due' | 'open'>('idle');

  const offerNotifications = useCallback(() => {
    if (hasOfferedNotifications) return;
    notifications.getPermission().then((permission) => {
      if (permission === 'undetermined') setPhase((last) => (last === 'idle' ? 'due' : last));
    }, noop);
  }, [hasOfferedNotifications, notifications]);

  useEffect(() => {
    if (phase !== 'due') return undefined;
    const timer = setTimeout(() => {
      Keyboard.dismiss();
      setPhase('open');
    }, OFFER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  function closeOffer(): void {
    markNotificationsOffered();
    setPhase('idle');
  }

  return (
    <OfferContext value={offerNotifications}>
      {children}
      <NotificationOfferSheet visible={phase === 'open'} onClose={closeOffer} />
    </OfferContext>
  );
}
