import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { DeepLinkNavigator } from '@/features/deepLinks';
import { AppProviders } from '@/features/shell';
import { useSession } from '@/store';

export { CrashScreen as ErrorBoundary } from '@/features/shell';

function RootStack(): ReactElement {
  const isSignedIn = useSession().userId !== null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootStack />
      <DeepLinkNavigator />
    </AppProviders>
  );
}
