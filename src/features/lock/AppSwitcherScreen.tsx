import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { GradientPanel } from '@/ui';
import { Wordmark } from '@/ui/illustrations';

/** What the app switcher shows while the lock is enabled. */
export function AppSwitcherScreen(): ReactElement {
  return (
    <GradientPanel className="flex-1 items-center justify-center">
      <StatusBar style="light" />
      <Wordmark size={44} />
    </GradientPanel>
  );
}
