import { getAdapter } from 'axios';
import noop from 'lodash/noop';

import type { Services } from '@/platform';
import { deviceLocationProvider } from '@/platform/locationProvider';

import { browserConnectivity } from './connectivity';
import { browserPhotoPicker } from './photoPicker';
import { browserSecureStore, browserStorageProvider } from './storage';
import { browserUploadEncoder } from './uploadEncoder';
import { getServerPort } from '../ports';

export function createBrowserServices(): Services {
  return {
    apiUrl: `http://${location.hostname}:${getServerPort(Number(location.port))}`,
    deviceName: 'Browser preview',
    connectivity: browserConnectivity,
    haptics: { playImpact: noop, playSuccess: noop },
    httpAdapter: getAdapter('xhr'),
    locationProvider: deviceLocationProvider,
    photoPicker: browserPhotoPicker,
    secureStore: browserSecureStore,
    storageProvider: browserStorageProvider,
    uploadEncoder: browserUploadEncoder,
  };
}
