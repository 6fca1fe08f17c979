const UNTRANSPILED = '@gorhom|@shopify/flash-list|@formatjs|uuid|';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['<rootDir>/test/support/setup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/patience.js'],
  moduleNameMapper: {
    '^#contract$': '<rootDir>/../contract/src/index.ts',
    // The source, as Metro takes it. Worklets in the CommonJS build capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transformIgnorePatterns: require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns.map(
    (pattern) => pattern.replace('(?!(', `(?!(${UNTRANSPILED}`),
  ),
});

// A booted app leaves react-query's cache timers running, some of them for days.
module.exports = { forceExit: true, projects: [project('ios'), project('android')], testTimeout: 120_000 };
