import memoize from 'lodash/memoize';

import { SESSION_KEY } from '@/api/ApiClient';

import { FakeDatePicker } from './FakeDatePicker';
import { createFakeMapSurface } from './fakeMapSurface';
import { createFakeNotifications, createLaunchEmitter } from './fakeNotifications';
import { createFakeServer, failNetwork, TEST_USER } from './fakeServer';
import { createFakeStoreBilling } from './fakeStoreBilling';
import { nodeCipher } from './nodeCipher';

export const TEST_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };
export const TEST_PDF = { base64: 'JVBERi0x', mimeType: 'application/pdf' };
export const TEST_PHOTO = { base64: '/9j/4AAQ', mimeType: 'image/jpeg' };

function createMemoryStorage(initialEntries = []) {
  const entries = new Map(initialEntries);
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
}

function createFakeConnectivity(isOnline) {
  const listeners = new Set();
  return {
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
    addListener(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeSocketFactory() {
  const openConnections = new Set();
  return {
    getOpenCount: () => openConnections.size,
    /** Delivers a server event to every open connection. */
    emit(eventName, payload) {
      for (const subscription of [...openConnections].flat()) {
        if (subscription.eventName === eventName) subscription.listener(payload);
      }
    },
    connect: jest.fn(() => {
      const subscriptions = [];
      openConnections.add(subscriptions);
      return {
        addListener: (eventName, listener) => void subscriptions.push({ eventName, listener }),
        close: () => void openConnections.delete(subscriptions),
      };
    }),
  };
}

function createFakeLiveActivities() {
  const contentById = new Map();
  return {
    /** What the lock screen shows. */
    contentById,
    showActivity: async (id, content) => void contentById.set(id, content),
    endActivity: async (id, finalContent) =>
      void (finalContent ? contentById.set(id, finalContent) : contentById.delete(id)),
    endAllActivities: async () => contentById.clear(),
  };
}

/** The services of a phone in memory. To restart the app, pass them as `services` again. */
export function createFakeServices({
  server = createFakeServer(),
  isSignedIn = true,
  isOnline = true,
  services = {},
} = {}) {
  const connectivity = createFakeConnectivity(isOnline);
  const urls = createLaunchEmitter();
  const session = JSON.stringify({ userId: TEST_USER.id, tokens: TEST_TOKENS });
  return {
    apiUrl: 'https://api.soglia.test',
    deviceName: 'Test phone',
    backgroundTask: { register: jest.fn(async () => {}), unregister: jest.fn(async () => {}) },
    biometrics: {
      getEnrollment: jest.fn(async () => 'face'),
      authenticate: jest.fn(async () => 'authenticated'),
    },
    calendar: { openEventDialog: jest.fn(async () => 'opened') },
    cipher: nodeCipher,
    connectivity,
    DatePicker: FakeDatePicker,
    documentScanner: {
      scanPages: jest.fn(async () => ({
        status: 'scanned',
        pages: [TEST_PHOTO],
        omittedPageCount: 0,
      })),
    },
    fileSharer: { shareFile: jest.fn(async () => {}), shareRemoteFile: jest.fn(async () => {}) },
    fileStorageProvider: { openStorage: memoize(async () => createMemoryStorage()) },
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    httpAdapter: (config) =>
      connectivity.isOnline() ? server.handleRequest(config) : Promise.reject(failNetwork()),
    installation: { hasAppFiles: () => true },
    links: {
      shareRoute: jest.fn(async () => {}),
      openDirections: jest.fn(async () => {}),
      addUrlListener: urls.addListener,
      emitUrl: urls.emit,
    },
    notifications: createFakeNotifications(),
    liveActivities: createFakeLiveActivities(),
    locationProvider: { getCurrentLocation: jest.fn(async () => ({ status: 'denied' })) },
    MapSurface: createFakeMapSurface(),
    marketWidget: { showSnapshot: jest.fn(async () => {}) },
    offlineMaps: { downloadRegion: jest.fn(async () => {}) },
    pdfPicker: { pickPdf: jest.fn(async () => ({ status: 'picked', file: TEST_PDF })) },
    PdfView: jest.fn(() => null),
    photoPicker: {
      pickPhoto: jest.fn(async () => ({ status: 'picked', photo: TEST_PHOTO })),
      pickPhotos: jest.fn(async () => [TEST_PHOTO]),
    },
    roomScanner: {
      isSupported: () => true,
      scanRoom: jest.fn(async () => ({ status: 'cancelled' })),
    },
    screenPrivacy: { setEnabled: jest.fn(async () => {}) },
    secureStore: createMemoryStorage(isSignedIn ? [[SESSION_KEY, session]] : []),
    socketFactory: createFakeSocketFactory(),
    storageProvider: { openStorage: memoize(async () => createMemoryStorage()) },
    storeBilling: createFakeStoreBilling(),
    uploadEncoder: {
      appendFile(body, fieldName, file) {
        body.append(fieldName, JSON.stringify(file));
        return () => {};
      },
    },
    ...services,
  };
}
