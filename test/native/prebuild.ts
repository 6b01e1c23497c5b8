import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const API_URL = 'https://api.soglia.test';

export function getPrebuildPath(...segments) {
  return path.resolve(process.env.PREBUILD_DIRECTORY, ...segments);
}

export function readPrebuildFile(filePath) {
  return readFileSync(getPrebuildPath(filePath), 'utf8');
}

export function readPrebuildJson(filePath) {
  return JSON.parse(readPrebuildFile(filePath));
}

/** The directory names under `modules/` whose config declares native modules for `platform`. */
export function listLocalModules(platform) {
  return readdirSync('modules').filter((moduleName) =>
    readPrebuildJson(`modules/${moduleName}/expo-module.config.json`).platforms.includes(platform),
  );
}
