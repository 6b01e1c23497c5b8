import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSyncAccountLanguage } from '@/features/profile';
import { OfflineStripLayout } from '@/features/shell';
import { SyncProvider } from '@/features/sync';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  useSyncAccountLanguage();
  return (
    <SyncProvider>
      <OfflineStripLayout>
        <Stack screenOptions={{ headerShown: false }} />
      </OfflineStripLayout>
    </SyncProvider>
  );
}
