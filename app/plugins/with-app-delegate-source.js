const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * Inserts the Swift `source` into `didFinishLaunchingWithOptions`, after the creation of React Native's `factory`.
 * @type {import('expo/config-plugins').ConfigPlugin<{ tag: string, source: string }>}
 */
module.exports = function withAppDelegateSource(config, { tag, source }) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: source,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
