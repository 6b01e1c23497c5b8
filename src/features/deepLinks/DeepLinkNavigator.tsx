import { router, usePathname, useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useMarkAlertReadMutation } from '@/api';
import { useSession } from '@/store';
import { useIsConcealed } from '@/ui';

import { parseAlertLink } from './alertLinks';
import { useDeepLinks } from './DeepLinkProvider';
import { getParentHrefs, isPublicHref, isTabHref } from './linkRules';

function openHref(href: string, currentPath: string, isOnTab: boolean): void {
  if (href === currentPath) return;
  if (isTabHref(href)) {
    if (isOnTab) router.navigate(href);
    else router.dismissTo(href);
    return;
  }
  // Any other screen may hold unsaved input, so the link opens above it.
  if (isOnTab && !isPublicHref(href)) {
    const { tabHref, recordHref } = getParentHrefs(href);
    router.navigate(tabHref);
    if (recordHref) router.push(recordHref);
  }
  router.push(href);
}

/** Opens the pending link once the app is unlocked and, unless the link is public, signed in. */
export function DeepLinkNavigator(): null {
  const { pendingHref, clearPendingHref } = useDeepLinks();
  const isSignedIn = useSession().userId !== null;
  const isConcealed = useIsConcealed();
  const [markAlertRead] = useMarkAlertReadMutation();
  const pathname = usePathname();
  const segments: string[] = useSegments();
  // The sign-in screens remain for a render after the session starts.
  const hasEnteredApp = isSignedIn && segments.length > 0 && !segments.includes('(auth)');
  const isOnTab = segments.includes('(tabs)');

  useEffect(() => {
    if (pendingHref === null || isConcealed) return;
    if (!hasEnteredApp && !isPublicHref(pendingHref)) return;
    clearPendingHref();
    const { href, alertId } = parseAlertLink(pendingHref);
    openHref(href, pathname, isOnTab);
    if (alertId && hasEnteredApp) void markAlertRead({ alertId });
  }, [clearPendingHref, hasEnteredApp, isConcealed, isOnTab, markAlertRead, pathname, pendingHref]);

  return null;
}
