const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
  'p-queue',
  'p-timeout',
  '@noble',
  'set-cookie-parser',
  'mime/',
  'd3-',
].join('|');

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/functions/lib', '<rootDir>/dev/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    testEnvironment: 'node',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNode.js'],
    transform: {
      '\\.m?[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
    },
  };
}

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFiles: ['<rootDir>/test/support/setupPhone.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupRendering.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/emptyModule.js' },
  };
}

// A `.test.ts` file runs in Node; a `.test.tsx` file renders under each phone preset.
module.exports = {
  testTimeout: 120_000,
  // A worker's heap grows with each whole-app file, so a large one is restarted.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...createNodeProject('logic', ['<rootDir>/{src,dev,test}/**/*.test.ts']),
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(firebase|e2e)/'],
    },
    createNodeProject('firebase', ['<rootDir>/test/firebase/**/*.test.ts']),
    createNodeProject('e2e', ['<rootDir>/test/e2e/**/*.test.ts']),
    createPhoneProject('android'),
    createPhoneProject('ios'),
  ],
};
