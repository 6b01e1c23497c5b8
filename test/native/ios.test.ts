import { readdirSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import {
  API_URL,
  getPrebuildPath,
  listLocalModules,
  readPrebuildFile,
  readPrebuildJson,
} from './prebuild';

const APP = 'Soglia';
const WIDGET = 'ExpoWidgetsTarget';
const APP_GROUP = 'group.it.soglia.app';
const USAGE_KEYS = [
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** expo-dev-launcher adds this key, with a build phase that removes it from a release. */
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';
/** Only a third-party SDK may declare this reason. */
const SDK_ONLY_REASON = '0A2A.1';

const { getPbxproj, getBuildConfigurationsForListId, unquote } = IOSConfig.XcodeUtils;
const project = getPbxproj(getPrebuildPath());
const { objects } = project.hash.project;
const infoPlist = readPlist(`ios/${APP}/Info.plist`);
const privacyManifest = readPlist(`ios/${APP}/PrivacyInfo.xcprivacy`);
const expoModules = readPrebuildJson('expo-apple.json').modules;

function readPlist(filePath) {
  return plist.parse(readPrebuildFile(filePath));
}

function readUsageStrings(language) {
  const strings = readPrebuildFile(`ios/${APP}/Supporting/${language}.lproj/InfoPlist.strings`);
  const entries = [...strings.matchAll(/^"?(\w+UsageDescription)"? = "(.+)";$/gm)];
  return Object.fromEntries(entries.map(([, key, text]) => [key, text]));
}

function getTarget(targetName) {
  return IOSConfig.Target.findNativeTargetByName(project, targetName)[1];
}

/** Returns the distinct values of `settingName` over the target's build configurations. */
function getBuildSettingValues(targetName, settingName) {
  const values = getBuildConfigurationsForListId(
    project,
    getTarget(targetName).buildConfigurationList,
  ).map(([, { buildSettings }]) => unquote(buildSettings[settingName]));
  return [...new Set(values)];
}

function listPhaseFiles(targetName, phaseType) {
  return getTarget(targetName)
    .buildPhases.flatMap(({ value }) => objects[phaseType][value]?.files ?? [])
    .map(({ comment }) => path.basename(comment.replace(/ in [\w ]+$/, '')));
}

function listReasons({ NSPrivacyAccessedAPITypes }) {
  return NSPrivacyAccessedAPITypes.flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map(
      (reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

function readLibraryPrivacyManifests() {
  const podDirectories = [
    ...expoModules.flatMap(({ pods }) => pods.map(({ podspecDir }) => podspecDir)),
    ...Object.values(readPrebuildJson('react-native-ios.json').dependencies).map(
      ({ root }) => root,
    ),
    getPrebuildPath('node_modules/react-native'),
  ];
  return podDirectories.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((filePath) => filePath.endsWith('.xcprivacy'))
      .map((filePath) => readPlist(path.join(directory, filePath))),
  );
}

describe('targets', () => {
  test('the project has the app and the widget extension', () => {
    const targets = IOSConfig.Target.getNativeTargets(project).map(([, { name, productType }]) => [
      unquote(name),
      unquote(productType),
    ]);

    expect(Object.fromEntries(targets)).toEqual({
      [APP]: 'com.apple.product-type.application',
      [WIDGET]: 'com.apple.product-type.app-extension',
    });
  });

  test.each([
    [APP, 'it.soglia.app'],
    [WIDGET, 'it.soglia.app.widgets'],
  ])('%s has the identifier %s', (targetName, identifier) => {
    expect(getBuildSettingValues(targetName, 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual([identifier]);
  });

  test('the app embeds the widget extension', () => {
    expect(listPhaseFiles(APP, 'PBXCopyFilesBuildPhase')).toEqual([`${WIDGET}.appex`]);
  });

  test('the widget extension has the version of the app', () => {
    const { CFBundleShortVersionString, CFBundleVersion } = infoPlist;

    expect(readPlist(`ios/${WIDGET}/Info.plist`)).toMatchObject({
      CFBundleShortVersionString,
      CFBundleVersion,
    });
  });

  test('the widget extension compiles the market widget', () => {
    expect(listPhaseFiles(WIDGET, 'PBXSourcesBuildPhase').sort()).toEqual([
      'MarketPulse.swift',
      'index.swift',
    ]);
  });

  test('the app compiles the Siri intent', () => {
    expect(listPhaseFiles(APP, 'PBXSourcesBuildPhase').sort()).toEqual([
      'AppDelegate.swift',
      'EstimateIntent.swift',
    ]);
  });

  test.each(['AppShortcuts.strings', 'VoiceEstimate.strings'])('the app bundles %s', (fileName) => {
    expect(listPhaseFiles(APP, 'PBXResourcesBuildPhase')).toContain(fileName);
  });

  test("the widget extension bundles none of the app's resources", () => {
    expect(listPhaseFiles(WIDGET, 'PBXResourcesBuildPhase')).toEqual(['PrivacyInfo.xcprivacy']);
  });

  test.each(listLocalModules('apple'))('the local module %s is autolinked', (moduleName) => {
    const { pods, modules, appDelegateSubscribers } = expoModules.find(
      ({ packageName }) => packageName === moduleName,
    );

    expect(pods).toHaveLength(1);
    expect([...modules, ...appDelegateSubscribers]).not.toEqual([]);
  });
});

describe('capabilities', () => {
  test.each([APP, WIDGET])('the app group is the only entitlement of %s', (targetName) => {
    const [entitlementsPath] = getBuildSettingValues(targetName, 'CODE_SIGN_ENTITLEMENTS');

    expect(readPlist(`ios/${entitlementsPath}`)).toEqual({
      'com.apple.security.application-groups': [APP_GROUP],
    });
  });

  test('processing is the only background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['processing']);
  });

  test('the background task is permitted', () => {
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('live activities are enabled', () => {
    expect(infoPlist.NSSupportsLiveActivities).toBe(true);
  });

  test('the app opens soglia: links', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      'soglia',
    );
  });

  test('the quick action opens the price check', () => {
    expect(infoPlist.UIApplicationShortcutItems).toMatchObject([
      { UIApplicationShortcutItemType: 'soglia://tools/price-check' },
    ]);
  });

  test('the Siri intent has the server address', () => {
    expect(infoPlist.SogliaApiUrl).toBe(API_URL);
  });

  test('plain HTTP is limited to the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('the encryption that the app implements itself is declared', () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(true);
  });
});

describe('usage strings', () => {
  test('only the permissions that the app uses have one', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([...USAGE_KEYS, DEBUG_USAGE_KEY].sort());
  });

  test.each(USAGE_KEYS)('the English %s equals the default', (key) => {
    expect(readUsageStrings('en')[key]).toBe(infoPlist[key]);
  });

  test.each(USAGE_KEYS)('%s has an Italian translation', (key) => {
    const translation = readUsageStrings('it')[key];

    expect(translation).toMatch(/^Soglia /);
    expect(translation).not.toBe(infoPlist[key]);
  });

  test('the app bundles the strings of both languages', () => {
    const resources = listPhaseFiles(APP, 'PBXResourcesBuildPhase');

    expect(resources.filter((fileName) => fileName === 'InfoPlist.strings')).toHaveLength(2);
  });
});

describe('privacy manifest', () => {
  test.each([APP, WIDGET])('%s bundles one', (targetName) => {
    expect(listPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toContain('PrivacyInfo.xcprivacy');
  });

  test('it declares no tracking', () => {
    const trackedTypes = privacyManifest.NSPrivacyCollectedDataTypes.filter(
      (type) => type.NSPrivacyCollectedDataTypeTracking,
    );

    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
    expect(trackedTypes).toEqual([]);
  });

  test('it declares data collected for app functionality only', () => {
    const purposes = privacyManifest.NSPrivacyCollectedDataTypes.flatMap(
      (type) => type.NSPrivacyCollectedDataTypePurposes,
    );

    expect([...new Set(purposes)]).toEqual(['NSPrivacyCollectedDataTypePurposeAppFunctionality']);
  });

  test('it repeats the required reasons of the linked libraries', () => {
    const libraryReasons = readLibraryPrivacyManifests()
      .flatMap(listReasons)
      .filter((reason) => !reason.endsWith(SDK_ONLY_REASON));

    expect(libraryReasons).not.toEqual([]);
    expect(listReasons(privacyManifest)).toEqual(expect.arrayContaining(libraryReasons));
  });

  test.each([APP, WIDGET])("%s declares its access to the app group's defaults", (targetName) => {
    expect(listReasons(readPlist(`ios/${targetName}/PrivacyInfo.xcprivacy`))).toContain(
      'NSPrivacyAccessedAPICategoryUserDefaults 1C8F.1',
    );
  });
});
