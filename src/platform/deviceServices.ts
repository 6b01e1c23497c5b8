import { getAdapter } from 'axios';
import { modelName } from 'expo-device';
import { lazy } from 'react';

import { deviceBackgroundTask } from './backgroundTask';
import { deviceBiometrics } from './biometrics';
import { deviceCalendar } from './calendar';
import { deviceCipher } from './cipher';
import { createDeviceConnectivity } from './connectivity';
import { DeviceDatePicker } from './DatePicker';
import { createDeviceDocumentScanner } from './documentScanner';
import { createDeviceFileSharer } from './fileSharer';
import { deviceFileStorageProvider } from './fileStorage';
import { deviceHaptics } from './haptics';
import { deviceInstallation } from './installation';
import { createEncryptedStorageProvider } from './keyValueStorage';
import { deviceLinks } from './links';
import { deviceLocationProvider } from './locationProvider';
import { createDeviceNotifications } from './notifications';
import { deviceOfflineMaps } from './offlineMaps';
import { devicePdfPicker } from './pdfPicker';
import { createDevicePdfView } from './PdfView';
import { devicePhotoPicker } from './photoPicker';
import { createDeviceRoomScanner } from './roomScanner';
import { deviceScreenPrivacy } from './screenPrivacy';
import { deviceSecureStore } from './secureStore';
import type { Services } from './services';
import { createSocketFactory } from './socketFactory';
import { createDeviceStoreBilling } from './storeBilling';
import { createDeviceUploadEncoder } from './uploadEncoder';
import { liveActivities, marketWidget } from '../../widgets';

/** Loaded on first render, which keeps MapLibre out of the app's startup. */
const DeviceMapSurface = lazy(async () => {
  const { MapLibreSurface } = await import('./MapLibreSurface');
  return { default: MapLibreSurface };
});

export function createDeviceServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server.');
  return {
    apiUrl,
    deviceName: modelName,
    backgroundTask: deviceBackgroundTask,
    biometrics: deviceBiometrics,
    calendar: deviceCalendar,
    cipher: deviceCipher,
    connectivity: createDeviceConnectivity(apiUrl),
    DatePicker: DeviceDatePicker,
    documentScanner: createDeviceDocumentScanner(),
    fileSharer: createDeviceFileSharer(),
    fileStorageProvider: deviceFileStorageProvider,
    haptics: deviceHaptics,
    httpAdapter: getAdapter('xhr'),
    installation: deviceInstallation,
    links: deviceLinks,
    liveActivities,
    locationProvider: deviceLocationProvider,
    MapSurface: DeviceMapSurface,
    marketWidget,
    notifications: createDeviceNotifications(),
    offlineMaps: deviceOfflineMaps,
    pdfPicker: devicePdfPicker,
    PdfView: createDevicePdfView(),
    photoPicker: devicePhotoPicker,
    roomScanner: createDeviceRoomScanner(),
    screenPrivacy: deviceScreenPrivacy,
    secureStore: deviceSecureStore,
    socketFactory: createSocketFactory(apiUrl),
    storageProvider: createEncryptedStorageProvider(deviceSecureStore),
    storeBilling: createDeviceStoreBilling(),
    uploadEncoder: createDeviceUploadEncoder(),
  };
}
