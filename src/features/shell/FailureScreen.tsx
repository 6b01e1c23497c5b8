import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ThemeProvider } from '@/theme';
import { ErrorView } from '@/ui';

import { SplashGate } from './SplashGate';

interface FailureScreenProps {
  cause: 'crash' | 'storage';
  onRetry: () => void;
}

/** Replaces the whole app, so it relies on none of `AppProviders`. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <ThemeProvider preference="system">
      <SplashGate>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="bg-page"
          contentContainerClassName="grow px-4 py-16"
        >
          <ErrorView icon="warning-outline" message={t(`failure.${cause}`)} onRetry={onRetry} />
        </ScrollView>
      </SplashGate>
    </ThemeProvider>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen cause="crash" onRetry={retry} />;
}
