import '@expo/metro-runtime';
import { router } from 'expo-router';

import { runBackgroundRefresh } from '@/features/backgroundRefresh';
import { registerApp } from '@/registerApp';

import { createBrowserServices } from './standIns/browserServices';

const services = createBrowserServices();
// A browser has no scheduler: call `runBackgroundTask()` from the console while the tab is hidden.
Object.assign(globalThis, { runBackgroundTask: () => runBackgroundRefresh(services) });
// The end-to-end tests navigate with `router`, which is faster than a page load.
Object.assign(globalThis, { router });
registerApp(services);
