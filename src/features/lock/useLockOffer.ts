import { useState } from 'react';

import { api } from '@/api';

import { useLock } from './LockProvider';

interface LockOffer {
  isOfferVisible: boolean;
  closeOffer: () => void;
}

/** The offer follows a sign-in, never a restored session. */
export function useLockOffer(isSignedIn: boolean): LockOffer {
  const { isEnabled, enrollment } = useLock();
  const { currentData: user } = api.endpoints.getAccount.useQueryState();
  const [status, setStatus] = useState<'awaitingSignIn' | 'open' | 'closed'>('closed');

  if (!isSignedIn && status !== 'awaitingSignIn') setStatus('awaitingSignIn');
  if (isSignedIn && user && status === 'awaitingSignIn') {
    const shouldOffer = !isEnabled && enrollment !== 'none' && user.biometricLock !== false;
    setStatus(shouldOffer ? 'open' : 'closed');
  }

  return { isOfferVisible: status === 'open', closeOffer: () => setStatus('closed') };
}
