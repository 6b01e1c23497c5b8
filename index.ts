import '@/platform/polyfills';

import { createDeviceServices } from '@/platform/deviceServices';
import { registerApp } from '@/registerApp';

import { registerWidgetTask } from './widgets';

registerApp(createDeviceServices());
registerWidgetTask();
