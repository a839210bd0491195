const { transformIgnorePatterns: expoIgnored } = require('jest-expo/jest-preset');

/** Packages that reach Jest as ES modules, on top of those that jest-expo already transforms. */
const esModules = [
  'react-redux',
  '@reduxjs/toolkit',
  'immer',
  '@shopify/flash-list',
  'lucide-react-native',
  'd3-',
  'internmap',
  'uuid',
];

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/(dist|data|test-results)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

/** Rules, storage and the server run in plain Node, against real SQLite. */
const logic = {
  ...shared,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['**/__tests__/**/*.test.ts'],
  // Expo's preset would compile for a phone's engine; this code is meant for the running Node.
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
};

/** Every screen test runs once for each phone platform, with that platform's twin files. */
function phone(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.tsx'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: expoIgnored.map((pattern) =>
      pattern.replace('(?!(', `(?!(${esModules.join('|')}|`),
    ),
    setupFiles: ['<rootDir>/src/testing/jest/nativeModules.ts'],
  };
}

module.exports = {
  projects: [logic, phone('ios'), phone('android')],
  // The first render in a file also transforms React Native, which is slow on a cold cache.
  testTimeout: 60_000,
};
