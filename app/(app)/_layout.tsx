import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { NewAlertToast } from '@/features/alerts';
import { SeenActivityTracker } from '@/features/backgroundRefresh';
import { ChatUpdates } from '@/features/chat';
import { useResumePurchases } from '@/features/coins';
import { JobUpdates } from '@/features/jobs';
import { NotificationOfferProvider } from '@/features/notificationPermission';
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
        <SeenActivityTracker />
        <NotificationOfferProvider>
          <OfflineStripLayout>
            <Stack screenOptions={{ headerShown: false }} />
          </OfflineStripLayout>
        </NotificationOfferProvider>
      </RealtimeProvider>
    </SyncProvider>
  );
}
