import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { getPrebuildPath, listLocalModules, readPrebuildFile, readPrebuildJson } from './prebuild';

/** A library that has both files builds with the first on current Gradle plugins. */
const MANIFEST_NAMES = ['AndroidManifestNew.xml', 'AndroidManifest.xml'];

const expoModules = readPrebuildJson('expo-android.json').modules;
let appManifest;
let application;
/** The app's manifest and those of the autolinked libraries, which Gradle merges into it. */
let manifests;

beforeAll(async () => {
  const sourceDirectories = [
    getPrebuildPath('android/app'),
    ...expoModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(readPrebuildJson('react-native-android.json').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  const documents = await Promise.all(
    sourceDirectories
      .flatMap((directory) => findManifest(directory) ?? [])
      .map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  manifests = documents.map(({ manifest }) => manifest);
  [appManifest] = manifests;
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(documents[0]);
});

function findManifest(sourceDirectory) {
  return MANIFEST_NAMES.map((name) => path.join(sourceDirectory, 'src/main', name)).find(
    existsSync,
  );
}

function getName(element) {
  return element.$['android:name'];
}

function findByName(elements, name) {
  return elements.find((element) => getName(element) === name);
}

function readMetaDataResource(component, metaDataName) {
  const resource = findByName(component['meta-data'], metaDataName).$['android:resource'];
  return readPrebuildFile(`android/app/src/main/res/${resource.slice(1)}.xml`);
}

function listBlockedPermissions() {
  return appManifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(getName);
}

function listMergedComponents(tagName) {
  return manifests.flatMap((manifest) => manifest?.application?.[0][tagName] ?? []);
}

describe('permissions', () => {
  test('the app and its autolinked libraries request only those that the app uses', () => {
    const blockedPermissions = listBlockedPermissions();
    const permissions = manifests
      .flatMap((manifest) => manifest?.['uses-permission'] ?? [])
      .map(getName)
      .filter((permission) => !blockedPermissions.includes(permission))
      .map((permission) => permission.replace('android.permission.', ''));

    expect([...new Set(permissions)].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each([
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('%s, which a Maven dependency adds, is blocked', (permission) => {
    expect(listBlockedPermissions()).toContain(permission);
  });

  test('storage access ends with Android 9', () => {
    const permissionName = 'android.permission.WRITE_EXTERNAL_STORAGE';

    expect(findByName(appManifest['uses-permission'], permissionName).$).toMatchObject({
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
  });
});

describe('application', () => {
  test('its identifier is it.soglia.app', () => {
    expect(readPrebuildFile('android/app/build.gradle')).toContain("applicationId 'it.soglia.app'");
  });

  test('backups are disabled', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'expo.modules.updates.ENABLED',
  ])('%s is false', (flag) => {
    expect(findByName(application['meta-data'], flag).$['android:value']).toBe('false');
  });

  test('notifications have an icon', () => {
    const iconKey = 'expo.modules.notifications.default_notification_icon';

    expect(findByName(application['meta-data'], iconKey).$['android:resource']).toBe(
      '@drawable/notification_icon',
    );
  });

  test.each(listLocalModules('android'))('the local module %s is autolinked', (moduleName) => {
    const { projects } = expoModules.find(({ packageName }) => packageName === moduleName);

    expect(projects.flatMap(({ modules }) => modules)).not.toEqual([]);
  });
});

describe('components', () => {
  test('the receivers are those of the widget, notifications and background task', () => {
    expect(listMergedComponents('receiver').map(getName).sort()).toEqual([
      '.service.NotificationsService',
      '.widget.MarketPulse',
      'expo.modules.taskManager.TaskBroadcastReceiver',
    ]);
  });

  test('only the main activity and the widget images are exported', () => {
    const exportedComponents = ['activity', 'provider', 'receiver', 'service']
      .flatMap(listMergedComponents)
      .filter(({ $ }) => $['android:exported'] === 'true');

    expect(exportedComponents.map(getName)).toEqual(['.MainActivity', '.RNWidgetImageProvider']);
  });

  test('the main activity opens soglia: links', () => {
    const schemes = findByName(application.activity, '.MainActivity')
      ['intent-filter'].flatMap(({ data }) => data ?? [])
      .map(({ $ }) => $['android:scheme']);

    expect(schemes).toContain('soglia');
  });

  test('the widget receiver refers to an existing provider description', () => {
    const receiver = findByName(application.receiver, '.widget.MarketPulse');

    expect(readMetaDataResource(receiver, 'android.appwidget.provider')).toContain(
      '<appwidget-provider',
    );
  });

  test('the main activity has a shortcut to the price check', () => {
    const activity = findByName(application.activity, '.MainActivity');

    expect(readMetaDataResource(activity, 'android.app.shortcuts')).toContain(
      'android:data="soglia://tools/price-check"',
    );
  });
});
