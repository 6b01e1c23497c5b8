import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { listProjectFiles } from './checkout';
import { API_URL } from './prebuild';

const AUTOLINKING_QUERIES = {
  'expo-apple.json': ['resolve', '--platform', 'apple'],
  'expo-android.json': ['resolve', '--platform', 'android'],
  'react-native-ios.json': ['react-native-config', '--platform', 'ios'],
  'react-native-android.json': ['react-native-config', '--platform', 'android'],
};

async function runExpoScript(scriptName, args, cwd) {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: API_URL,
  };
  const scriptPath = require.resolve(`expo/bin/${scriptName}`);
  const { stdout } = await promisify(execFile)(process.execPath, [scriptPath, ...args], {
    cwd,
    env,
  });
  return stdout;
}

/** Generates both native projects in a temporary copy of the checkout, `PREBUILD_DIRECTORY`. */
export default async function createPrebuild() {
  const directory = mkdtempSync(path.join(tmpdir(), 'soglia-prebuild-'));
  process.env.PREBUILD_DIRECTORY = directory;
  for (const filePath of listProjectFiles(':!server', ':!docs', ':!e2e')) {
    cpSync(filePath, path.join(directory, filePath));
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));

  await runExpoScript('cli', ['prebuild', '--no-install'], directory);
  // CocoaPods and Gradle run these queries to find the libraries to link.
  for (const [fileName, args] of Object.entries(AUTOLINKING_QUERIES)) {
    const json = await runExpoScript('autolinking', [...args, '--json'], directory);
    writeFileSync(path.join(directory, fileName), json);
  }
}
