import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export const unstable_settings = { anchor: 'welcome' };

export default function SignedOutLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
