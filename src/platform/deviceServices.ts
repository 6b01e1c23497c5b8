import { getAdapter } from 'axios';
import { modelName } from 'expo-device';

import { createDeviceConnectivity } from './connectivity';
import { deviceHaptics } from './haptics';
import { createEncryptedStorageProvider } from './keyValueStorage';
import { deviceLocationProvider } from './locationProvider';
import { devicePhotoPicker } from './photoPicker';
import { deviceSecureStore } from './secureStore';
import type { Services } from './services';
import { deviceUploadEncoder } from './uploadEncoder';

export function createDeviceServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server.');
  return {
    apiUrl,
    deviceName: modelName,
    connectivity: createDeviceConnectivity(apiUrl),
    haptics: deviceHaptics,
    httpAdapter: getAdapter('xhr'),
    locationProvider: deviceLocationProvider,
    photoPicker: devicePhotoPicker,
    secureStore: deviceSecureStore,
    storageProvider: createEncryptedStorageProvider(deviceSecureStore),
    uploadEncoder: deviceUploadEncoder,
  };
}
