import { NativeModules } from 'react-native';

const BACKGROUND_TASK_AVAILABLE = 2;

function createFakeKeychain(entries) {
  return {
    getValueWithKeyAsync: async (key) => entries.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void entries.set(key, value),
    deleteValueWithKeyAsync: async (key) => void entries.delete(key),
  };
}

/**
 * Installs the native modules that jest-expo lacks or leaves without return values. Call it before
 * any package that wraps one of them is imported.
 */
export function installFakeNativeModules() {
  const keychainEntries = new Map();
  const hideSplashScreen = jest.fn();
  const updateWidgetTimeline = jest.fn();
  const getWidgetInfo = jest.fn(async () => []);
  const registerBackgroundTask = jest.fn(async () => {});

  Object.assign(globalThis.expo.modules, {
    ExpoBackgroundTask: {
      getStatusAsync: async () => BACKGROUND_TASK_AVAILABLE,
      registerTaskAsync: registerBackgroundTask,
      unregisterTaskAsync: async () => {},
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => ({ granted: true, canAskAgain: true, status: 'granted' }),
    },
    ExpoNotificationPresenter: { getPresentedNotificationsAsync: async () => [] },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => null,
      removeListeners: () => {},
    },
    ExpoSecureStore: createFakeKeychain(keychainEntries),
    ExpoSplashScreen: {
      preventAutoHideAsync: async () => true,
      internalPreventAutoHideAsync: async () => true,
      internalMaybeHideAsync: async () => {},
      hide: hideSplashScreen,
    },
    ExpoWidgets: {
      Widget: class {
        updateTimeline(entries) {
          updateWidgetTimeline(entries);
        }
      },
      LiveActivityFactory: class {
        getInstances() {
          return [];
        }
      },
    },
    StoreBilling: { getUnfinishedPurchases: async () => [] },
  });
  Object.assign(NativeModules, {
    AndroidWidget: { getWidgetInfo },
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCTimePicker: {},
  });

  return {
    keychainEntries,
    hideSplashScreen,
    updateWidgetTimeline,
    getWidgetInfo,
    registerBackgroundTask,
  };
}
