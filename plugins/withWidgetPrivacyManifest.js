const { writeFileSync } = require('node:fs');
const path = require('node:path');

const { default: plist } = require('@expo/plist');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';
const MANIFEST_PATH = `${TARGET_NAME}/PrivacyInfo.xcprivacy`;

/**
 * The widget extension is a separate executable that calls required-reason APIs, so it needs its
 * own copy of their declarations. Mods run in reverse order: list this plugin before expo-widgets.
 */
module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (modConfig) => {
    const { NSPrivacyAccessedAPITypes, NSPrivacyTracking } = config.ios.privacyManifests;
    writeFileSync(
      path.join(modConfig.modRequest.platformProjectRoot, MANIFEST_PATH),
      plist.build({ NSPrivacyAccessedAPITypes, NSPrivacyTracking }),
    );

    const project = modConfig.modResults;
    const [targetId, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    if (!target.buildPhases.some(({ comment }) => comment === 'Resources')) {
      project.addBuildPhase([MANIFEST_PATH], 'PBXResourcesBuildPhase', 'Resources', targetId);
    }
    return modConfig;
  });
};
