const resolveModule = require('react-native-reanimated/jest/resolver');

// The compiled builds of these packages load every React Native module, including the absent DevMenu.
const SOURCE_PACKAGES = ['react-native-reorderable-list', '@gorhom/bottom-sheet'];

module.exports = (request, options) =>
  resolveModule(SOURCE_PACKAGES.includes(request) ? `${request}/src` : request, options);
