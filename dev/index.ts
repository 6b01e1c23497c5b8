import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';

import { createBrowserServices } from './standIns/browserServices';

registerApp(createBrowserServices());
