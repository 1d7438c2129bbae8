const path = require('node:path');

const REPOSITORY_ROOT = path.join(__dirname, '../..');

/** Packages that ship untranspiled code. Each entry matches as a prefix. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'jest-expo',
  'nativewind',
  'moti',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

function createProject(platform) {
  // Jest's main process would transpile snapshotResolver, which fails with NativeWind's Babel preset.
  const { watchPlugins, snapshotResolver, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    rootDir: REPOSITORY_ROOT,
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        transformer,
        {
          caller: babelOptions.caller,
          configFile: path.join(REPOSITORY_ROOT, 'mobile/babel.config.js'),
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/react-native-(reanimated|worklets)/plugin/',
      '/@react-native/babel-',
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/mobile/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/jest-setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
