const SHARED_OPTIONS = {
  testPathIgnorePatterns: ['/node_modules/'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/jest-cleanup-setup.ts'],
};

/** Tests without React, compiled by SWC because it is several times faster than Babel. */
function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    ...SHARED_OPTIONS,
    transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2024' } }] },
    // These packages ship only ES modules.
    transformIgnorePatterns: ['/node_modules/(?!(@peculiar|asn1js|kysely|fast-check|pure-rand)/)'],
  };
}

function createPhoneProject(platform) {
  const babelTransform = require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{app,tests}/**/*.test.tsx'],
    ...SHARED_OPTIONS,
    resolver: '<rootDir>/tests/support/jest-resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/tests/support/jest-phone-setup.js',
    ],
    setupFilesAfterEnv: [...SHARED_OPTIONS.setupFilesAfterEnv, '<rootDir>/tests/support/jest-screen-setup.ts'],
    // Lucide ships .mjs files.
    transform: { '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|lucide|kysely))',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Many tests wait for sockets and timers, and Jest's default would use one worker on two cores.
  maxWorkers: '100%',
  projects: [
    createNodeProject('unit', ['<rootDir>/{app,dev}/**/*.test.ts', '<rootDir>/tests/{integration,soak}/**/*.test.ts']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('backend', ['<rootDir>/{backend,tests/backend}/**/*.test.ts']),
    ...['contract', 'browser', 'native', 'interop', 'reference'].map((name) =>
      createNodeProject(name, [`<rootDir>/tests/${name}/**/*.test.ts`]),
    ),
  ],
};
