import '../global.css';
// Registers the i18next instance, which `useTranslation` finds without an import.
import '@/i18n';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/platform';

import { AppRoot } from './AppRoot';

/** Starts the app on the `services` of an entry point. The root layout hides the splash screen. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services} />);
}
