import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { NewAlertToast } from '@/features/alerts';
import { ChatUpdates } from '@/features/chat';
import { useResumePurchases } from '@/features/coins';
import { JobUpdates } from '@/features/jobs';
import { useSyncAccountLanguage } from '@/features/profile';
import { RealtimeProvider } from '@/features/realtime';
import { OfflineStripLayout } from '@/features/shell';
import { SyncProvider } from '@/features/sync';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  useSyncAccountLanguage();
  useResumePurchases();
  return (
    <SyncProvider>
      <RealtimeProvider>
        <NewAlertToast />
        <JobUpdates />
        <ChatUpdates />
        <OfflineStripLayout>
          <Stack screenOptions={{ headerShown: false }} />
        </OfflineStripLayout>
      </RealtimeProvider>
    </SyncProvider>
  );
}
