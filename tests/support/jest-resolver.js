const resolveModule = require('react-native-reanimated/jest/resolver');

// This package's compiled build loads every React Native module, including the absent DevMenu.
module.exports = (request, options) =>
  resolveModule(request === 'react-native-reorderable-list' ? `${request}/src` : request, options);
