import noop from 'lodash/noop';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useSession } from '@/store';
import { Concealable, ConcealingOverlayContext } from '@/ui';

import { AppSwitcherScreen } from './AppSwitcherScreen';
import { LockOfferScreen } from './LockOfferScreen';
import { useLock } from './LockProvider';
import { LockScreen } from './LockScreen';
import { isInForeground } from './lockState';
import { useLockOffer } from './useLockOffer';

/** Conceals `children` while locked. After a locked launch they mount at the first unlock. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const isSignedIn = useSession().userId !== null;
  const { state, isEnabled, enrollment, authenticateUser, saveSetting } = useLock();
  const { isOfferVisible, closeOffer } = useLockOffer(isSignedIn);
  const [isContentMounted, setIsContentMounted] = useState(false);

  const isProtected = isSignedIn && isEnabled === true;
  const isLocked = isProtected && state.isLocked;
  const shouldPrompt = isLocked && state.prompt === 'due' && isInForeground(state);
  // Without a passcode the next session could never be unlocked.
  const shouldRemoveLock = !isSignedIn && isEnabled && enrollment === 'none';

  if (isEnabled !== null && !isLocked && !isContentMounted) setIsContentMounted(true);

  useEffect(() => {
    if (shouldPrompt) void authenticateUser('unlock');
  }, [shouldPrompt, authenticateUser]);

  useEffect(() => {
    if (shouldRemoveLock) saveSetting(false).catch(noop);
  }, [shouldRemoveLock, saveSetting]);

  function renderOverlay(): ReactElement | null {
    if (isLocked) return <LockScreen />;
    if (isEnabled === null || (isProtected && !isInForeground(state))) return <AppSwitcherScreen />;
    return isOfferVisible ? <LockOfferScreen onClose={closeOffer} /> : null;
  }

  return (
    <ConcealingOverlayContext value={renderOverlay()}>
      <Concealable>{isContentMounted && children}</Concealable>
    </ConcealingOverlayContext>
  );
}
