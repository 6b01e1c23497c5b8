import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { useAppFonts } from '@/theme';

/** Replaces the splash screen with `children` once the fonts have loaded. */
export function SplashGate({ children }: PropsWithChildren): ReactNode {
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  return areFontsReady ? children : null;
}
