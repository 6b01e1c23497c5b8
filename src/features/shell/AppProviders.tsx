import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { BackgroundSchedule } from '@/features/backgroundRefresh';
import { BillPhotoCleanup } from '@/features/billScan';
import { DeepLinkProvider } from '@/features/deepLinks';
import { JobActivities } from '@/features/jobs';
import { LockGate, LockProvider } from '@/features/lock';
import { MarketWidgetUpdates } from '@/features/marketPulse';
import { StoreProvider, usePreferences } from '@/store';
import { ThemeProvider } from '@/theme';
import { ToastProvider } from '@/ui';

import { FailureScreen } from './FailureScreen';
import { SplashGate } from './SplashGate';

function PreferredThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { theme } = usePreferences();
  return <ThemeProvider preference={theme}>{children}</ThemeProvider>;
}

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <LockProvider>
          <StoreProvider renderError={(retry) => <FailureScreen cause="storage" onRetry={retry} />}>
            <BillPhotoCleanup />
            <JobActivities />
            <MarketWidgetUpdates />
            <BackgroundSchedule />
            <DeepLinkProvider>
              <PreferredThemeProvider>
                <SplashGate>
                  <LockGate>
                    <ToastProvider>{children}</ToastProvider>
                  </LockGate>
                </SplashGate>
              </PreferredThemeProvider>
            </DeepLinkProvider>
          </StoreProvider>
        </LockProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
