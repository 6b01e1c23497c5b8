import '@/platform/polyfills';

import { createDeviceServices } from '@/platform/deviceServices';
import { registerApp } from '@/registerApp';

registerApp(createDeviceServices());
