const { withAndroidManifest } = require('expo/config-plugins');

const ANDROID_9_API_LEVEL = '28';

/** Only expo-image-picker's camera needs `WRITE_EXTERNAL_STORAGE`, and only up to Android 9. */
module.exports = function withStoragePermissionLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    // `expo config --type introspect` runs this mod on a minimal manifest.
    if (permission) permission.$['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
    return modConfig;
  });
};
