import noop from 'lodash/noop';
import { useEffect } from 'react';

import { useLock } from '@/features/lock';
import { useLanguage } from '@/i18n';
import { useServices } from '@/platform';
import { usePreferences, useSession } from '@/store';

import { pulseQuery } from './pulseQuery';
import { buildSnapshot } from './snapshot';

/** Sends the widget a snapshot whenever the figures, session, lock or language change. */
export function MarketWidgetUpdates(): null {
  const { marketWidget } = useServices();
  const { cityId } = usePreferences();
  const language = useLanguage();
  const isSignedIn = useSession().userId !== null;
  const isLockEnabled = useLock().isEnabled;
  const { currentData: pulse } = pulseQuery.useQuery({ cityId }, { skip: !isSignedIn });

  useEffect(() => {
    if (isLockEnabled === null) return;
    const snapshot = buildSnapshot({ pulse, isSignedIn, isLockEnabled, language });
    marketWidget.showSnapshot(snapshot).catch(noop);
  }, [marketWidget, pulse, isSignedIn, isLockEnabled, language]);

  return null;
}
