import '@expo/metro-runtime';

import { runBackgroundRefresh } from '@/features/backgroundRefresh';
import { registerApp } from '@/registerApp';

import { createBrowserServices } from './standIns/browserServices';

const services = createBrowserServices();
// A browser has no scheduler: call `runBackgroundTask()` from the console while the tab is hidden.
Object.assign(globalThis, { runBackgroundTask: () => runBackgroundRefresh(services) });
registerApp(services);
