const { withInfoPlist } = require('expo/config-plugins');

const { withAndroidShortcuts } = require('./voiceEstimate/withAndroidShortcuts');
const { withSiriIntent } = require('./voiceEstimate/withSiriIntent');

/**
 * Adds the entry points to the quick estimate that are outside the app's own screens.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withVoiceEstimate(config) {
  const screenUrl = `${config.scheme}://tools/price-check`;
  return withAndroidShortcuts(withSiriIntent(withQuickAction(config, screenUrl)), screenUrl);
};

/**
 * `modules/quick-action` opens the item's type as a link. The title is a key in `assets/locales`.
 * @type {import('expo/config-plugins').ConfigPlugin<string>}
 */
function withQuickAction(config, screenUrl) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIApplicationShortcutItems = [
      {
        UIApplicationShortcutItemType: screenUrl,
        UIApplicationShortcutItemTitle: 'QuickEstimateTitle',
        UIApplicationShortcutItemIconSymbolName: 'eurosign.circle',
      },
    ];
    return modConfig;
  });
}
