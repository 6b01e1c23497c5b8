const { writeFileSync } = require('node:fs');
const path = require('node:path');

const { default: plist } = require('@expo/plist');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

/**
 * The widget extension is a separate executable that calls required-reason APIs, so it needs its
 * own copy of their declarations. Mods run in reverse order: list this plugin before expo-widgets.
 */
module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (modConfig) => {
    const { NSPrivacyAccessedAPITypes, NSPrivacyTracking } = config.ios.privacyManifests;
    writeFileSync(
      path.join(modConfig.modRequest.platformProjectRoot, TARGET_NAME, MANIFEST_NAME),
      plist.build({ NSPrivacyAccessedAPITypes, NSPrivacyTracking }),
    );

    const project = modConfig.modResults;
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    if (!target.buildPhases.some(({ comment }) => comment === 'Resources')) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: MANIFEST_NAME,
        groupName: TARGET_NAME,
        isBuildFile: true,
        project,
        targetUuid,
      });
    }
    return modConfig;
  });
};
