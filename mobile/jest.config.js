const { readdirSync } = require('node:fs');
const path = require('node:path');

// A file in this folder replaces one native module for every test.
const fakes = readdirSync(path.join(module.path, 'test/support/fakes')).map(
  (file) => `<rootDir>/test/support/fakes/${file}`,
);

const SHIPPED_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry',
  '@gluestack-ui',
  '@legendapp',
  '@notifee',
  '@reduxjs',
  'immer',
  'nativewind',
  'react-redux',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts?(x)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', ...fakes],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {
    // The platform presets leave out this project's Babel configuration.
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/stylesheet.ts',
    '^@/(.*)$': '<rootDir>/$1',
    // There is no XMLHttpRequest here, so requests go through Node.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
