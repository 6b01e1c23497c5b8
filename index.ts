import '@/platform/polyfills';

import { runBackgroundRefresh } from '@/features/backgroundRefresh';
import { defineBackgroundTask } from '@/platform/backgroundTask';
import { createDeviceServices } from '@/platform/deviceServices';
import { registerApp } from '@/registerApp';

import { registerWidgetTask } from './widgets';

const services = createDeviceServices();
defineBackgroundTask(() => runBackgroundRefresh(services));
registerApp(services);
registerWidgetTask();
