/** Fails if the exported iOS or Android bundle holds development or test code. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e)\/|^\/?(app|src)\/.*\.test\.tsx?$/;
const ENTRY_SOURCE_PATTERN = /^\/?src\/platform\/deviceServices\.ts$/;

function readBundleSources(platform: string): string[] {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(platform);
  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map does not list the production services.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development or test code.`);
}
