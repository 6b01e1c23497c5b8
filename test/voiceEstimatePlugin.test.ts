/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { compileModsAsync, IOSConfig, XML } from 'expo/config-plugins';

import { expo as appConfig } from '../app.json';
import withVoiceEstimate from '../plugins/withVoiceEstimate';
import openApi from '../server/openapi.json';

const API_URL = 'https://api.soglia.test';
const SCREEN_URL = 'soglia://tools/price-check';
const IOS_DIRECTORY = 'ios/HelloWorld/VoiceEstimate';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'soglia-plugin-'));

const readFile = (filePath) => fs.readFileSync(path.join(projectRoot, filePath), 'utf8');
const readXml = (filePath) => XML.readXMLAsync({ path: path.join(projectRoot, filePath) });
const listMatches = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();

function applyPlugin() {
  const { name, slug, scheme, android } = appConfig;
  const config = { name, slug, scheme, android: { package: android.package } };
  return compileModsAsync(withVoiceEstimate(config), { projectRoot });
}

beforeAll(async () => {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  const templatePath = path.join(__dirname, '../node_modules/expo/template.tgz');
  execFileSync('tar', ['-xzf', templatePath, '-C', projectRoot, '--strip-components=1']);
  await applyPlugin();
});

afterAll(() => fs.rmSync(projectRoot, { recursive: true }));

test('a second prebuild changes nothing', async () => {
  const readOutputs = () =>
    ['ios/HelloWorld.xcodeproj/project.pbxproj', 'android/app/src/main/AndroidManifest.xml'].map(
      readFile,
    );
  const expectedOutputs = readOutputs();
  await applyPlugin();
  expect(readOutputs()).toEqual(expectedOutputs);
});

describe('iOS', () => {
  const readIntent = () => readFile(`${IOS_DIRECTORY}/EstimateIntent.swift`);
  const listKeys = (language, table) =>
    listMatches(readFile(`${IOS_DIRECTORY}/${language}.lproj/${table}.strings`), /^"(.+)" = /gm);

  test('the app target builds the intent and its strings', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
    const { uuid } = project.getTarget('com.apple.product-type.application');
    const { files: sources } = project.pbxSourcesBuildPhaseObj(uuid);
    const { files: resources } = project.pbxResourcesBuildPhaseObj(uuid);
    expect([...sources, ...resources].map(({ comment }) => comment)).toEqual(
      expect.arrayContaining([
        'EstimateIntent.swift in Sources',
        'AppShortcuts.strings in Resources',
        'VoiceEstimate.strings in Resources',
      ]),
    );
    expect(project.hasFile(`HelloWorld/VoiceEstimate/it.lproj/AppShortcuts.strings`)).toBeTruthy();
  });

  test('Info.plist holds the server address and the quick action', () => {
    const infoPlist = readFile('ios/HelloWorld/Info.plist').replace(/\s/g, '');
    expect(infoPlist).toContain(`<key>SogliaApiUrl</key><string>${API_URL}</string>`);
    expect(infoPlist).toContain(`ShortcutItemType</key><string>${SCREEN_URL}</string>`);
  });

  test.each(['en', 'it'])('every text and phrase has a translation in %s', (language) => {
    const intent = readIntent().replaceAll('\\(.applicationName)', '${applicationName}');
    expect(listKeys(language, 'VoiceEstimate')).toEqual(listMatches(intent, /"([^"]+)", table:/g));
    expect(listKeys(language, 'AppShortcuts')).toEqual(
      listMatches(intent, /"(.*\$\{applicationName\}.*)"/g),
    );
  });

  test.each(['SpokenEstimateRequest', 'SpokenEstimateResponse'])(
    '%s has the fields of the server’s schema',
    (typeName) => {
      const [declaration] = readIntent().match(new RegExp(`struct ${typeName}[^}]+`));
      const [, schema] = Object.entries(openApi.components.schemas).find(([name]) =>
        name.startsWith(typeName),
      );
      expect(listMatches(declaration, /let (\w+):/g)).toEqual(
        Object.keys(schema.properties).sort(),
      );
    },
  );
});

describe('Android', () => {
  const SHORTCUTS_PATH = `${RESOURCE_DIRECTORY}/xml/shortcuts.xml`;

  test('the launcher activity declares the shortcuts', async () => {
    const { manifest } = await readXml('android/app/src/main/AndroidManifest.xml');
    expect(manifest.application[0].activity[0]['meta-data']).toEqual([
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
    ]);
  });

  test('the shortcut and the assistant action open the price check', async () => {
    const { shortcuts } = await readXml(SHORTCUTS_PATH);
    expect(shortcuts.shortcut[0].intent[0].$).toMatchObject({
      'android:data': SCREEN_URL,
      'android:targetPackage': 'it.soglia.app',
      'android:targetClass': 'it.soglia.app.MainActivity',
    });
    const [urlTemplate] = shortcuts.capability[1].intent[0]['url-template'];
    expect(urlTemplate.$['android:value']).toBe(`${SCREEN_URL}{?address,area}`);
  });

  test('every referenced string is defined', () => {
    const resources = readFile(`${RESOURCE_DIRECTORY}/values/quick_estimate.xml`);
    expect(listMatches(readFile(SHORTCUTS_PATH), /@(?:string|array)\/(\w+)/g)).toEqual(
      listMatches(resources, /name="(\w+)"/g),
    );
  });
});
