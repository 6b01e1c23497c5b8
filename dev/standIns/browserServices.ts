import { getAdapter } from 'axios';
import noop from 'lodash/noop';
import { lazy } from 'react';

import type { Services } from '@/platform';
import { deviceLocationProvider } from '@/platform/locationProvider';
import { createSocketFactory } from '@/platform/socketFactory';

import { browserBiometrics } from './biometrics';
import { browserCalendar } from './calendar';
import { webCryptoCipher } from './cipher';
import { browserConnectivity } from './connectivity';
import { BrowserDatePicker } from './DatePicker';
import { browserDocumentScanner } from './documentScanner';
import { browserFileSharer } from './fileSharer';
import { browserLinks } from './links';
import { browserNotifications } from './notifications';
import { browserPdfPicker } from './pdfPicker';
import { BrowserPdfView } from './PdfView';
import { browserPhotoPicker } from './photoPicker';
import { browserRoomScanner } from './roomScanner';
import { browserSecureStore, browserStorageProvider } from './storage';
import { browserStoreBilling } from './storeBilling';
import { browserUploadEncoder } from './uploadEncoder';
import { getServerPort } from '../ports';

const LazyMapSurface = lazy(async () => {
  const { BrowserMapSurface } = await import('./MapSurface');
  return { default: BrowserMapSurface };
});

export function createBrowserServices(): Services {
  const apiUrl = `http://${location.hostname}:${getServerPort(Number(location.port))}`;
  return {
    apiUrl,
    deviceName: 'Browser preview',
    backgroundTask: { register: () => Promise.resolve(), unregister: () => Promise.resolve() },
    biometrics: browserBiometrics,
    calendar: browserCalendar,
    cipher: webCryptoCipher,
    connectivity: browserConnectivity,
    DatePicker: BrowserDatePicker,
    documentScanner: browserDocumentScanner,
    fileSharer: browserFileSharer,
    fileStorageProvider: browserStorageProvider,
    haptics: { playImpact: noop, playSuccess: noop },
    httpAdapter: getAdapter('xhr'),
    installation: { hasAppFiles: () => true },
    links: browserLinks,
    liveActivities: {
      showActivity: () => Promise.resolve(),
      endActivity: () => Promise.resolve(),
      endAllActivities: () => Promise.resolve(),
    },
    locationProvider: deviceLocationProvider,
    MapSurface: LazyMapSurface,
    marketWidget: { showSnapshot: () => Promise.resolve() },
    notifications: browserNotifications,
    offlineMaps: { downloadRegion: () => Promise.resolve() },
    pdfPicker: browserPdfPicker,
    PdfView: BrowserPdfView,
    photoPicker: browserPhotoPicker,
    roomScanner: browserRoomScanner,
    screenPrivacy: { setEnabled: () => Promise.resolve() },
    secureStore: browserSecureStore,
    socketFactory: createSocketFactory(apiUrl),
    storageProvider: browserStorageProvider,
    storeBilling: browserStoreBilling,
    uploadEncoder: browserUploadEncoder,
  };
}
