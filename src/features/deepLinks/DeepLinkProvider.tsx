import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useServices } from '@/platform';

import { parseLink } from './linkRules';

interface DeepLinks {
  /** The latest link that has not opened yet. */
  pendingHref: string | null;
  clearPendingHref: () => void;
}

const DeepLinkContext = createContext<DeepLinks | null>(null);

export function useDeepLinks(): DeepLinks {
  const deepLinks = use(DeepLinkContext);
  if (!deepLinks) throw new Error('useDeepLinks requires a DeepLinkProvider ancestor.');
  return deepLinks;
}

/** Collects URLs and notification taps. It is above the lock, whose children may be unmounted. */
export function DeepLinkProvider({ children }: PropsWithChildren): ReactElement {
  const { links, notifications } = useServices();
  const [pendingHref, setPendingHref] = useState<string | null>(null);

  const openLink = useCallback((link: string) => {
    const href = parseLink(link);
    if (href !== null) setPendingHref(href);
  }, []);

  useEffect(() => links.addUrlListener(openLink), [links, openLink]);
  useEffect(() => notifications.addTapListener(openLink), [notifications, openLink]);

  const deepLinks = useMemo(
    () => ({ pendingHref, clearPendingHref: () => setPendingHref(null) }),
    [pendingHref],
  );
  return <DeepLinkContext value={deepLinks}>{children}</DeepLinkContext>;
}
