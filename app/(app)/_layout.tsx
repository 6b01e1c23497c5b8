import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { OfflineStripLayout } from '@/features/shell';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  return (
    <OfflineStripLayout>
      <Stack screenOptions={{ headerShown: false }} />
    </OfflineStripLayout>
  );
}
