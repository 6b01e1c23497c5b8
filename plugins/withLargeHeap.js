const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A 50 MB document crosses the Java heap as bytes, as base64 bytes and as a string: about 185 MB,
 * which leaves too little of the default heap.
 */
module.exports = function withLargeHeap(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:largeHeap'] = 'true';
    return modConfig;
  });
};
