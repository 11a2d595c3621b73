const withAppDelegateSource = require('./with-app-delegate-source');

/**
 * Disables the shared URLCache of iOS, which writes requests and responses to disk with their tokens.
 * expo-image has its own cache.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDisabledUrlCache(config) {
  return withAppDelegateSource(config, {
    tag: 'with-disabled-url-cache',
    source: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
  });
};
