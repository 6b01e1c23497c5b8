const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');
const { withNativeWind } = require('nativewind/metro');

/** The phone app and the browser preview share this configuration; only `projectRoot` differs. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const serverPattern = new RegExp(`^${escapeRegExp(path.join(__dirname, 'server', path.sep))}`);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [config.resolver.blockList, serverPattern].flat();
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
