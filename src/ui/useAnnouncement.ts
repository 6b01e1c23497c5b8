import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsConcealed } from './Concealable';

/** Announces `message` to screen readers whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const isConcealed = useIsConcealed();
  useEffect(() => {
    if (message && !isConcealed) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isConcealed]);
}
