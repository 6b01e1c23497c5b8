import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { NewAlertToast } from '@/features/alerts';
import { useSyncAccountLanguage } from '@/features/profile';
import { RealtimeProvider } from '@/features/realtime';
import { OfflineStripLayout } from '@/features/shell';
import { SyncProvider } from '@/features/sync';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  useSyncAccountLanguage();
  return (
    <SyncProvider>
      <RealtimeProvider>
        <NewAlertToast />
        <OfflineStripLayout>
          <Stack screenOptions={{ headerShown: false }} />
        </OfflineStripLayout>
      </RealtimeProvider>
    </SyncProvider>
  );
}
