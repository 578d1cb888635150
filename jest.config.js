const { buildEditor } = require('./editor/build');

buildEditor();

const swc = ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }];

const inNode = { testEnvironment: 'node', transform: { '\\.[jt]sx?$': swc } };

const asOnAPhone = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/support/resolver.js',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  setupFilesAfterEnv: ['<rootDir>/test/support/screenSetup.ts'],
  transform: {
    '/functions/src/.+\\.ts$': swc,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@shopify/flash-list|standard-navigation)',
  ],
};

const onEmulators = {
  globalSetup: '<rootDir>/test/support/startEmulators.ts',
  globalTeardown: '<rootDir>/test/support/stopEmulators.ts',
};

const project = (name, ...parts) =>
  Object.assign({ displayName: name, roots: [`<rootDir>/test/${name}`] }, ...parts);

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
  projects: [
    project('unit', inNode),
    project('phone', inNode),
    project('rules', inNode, onEmulators),
    project('functions', inNode, onEmulators),
    project('screens', asOnAPhone, onEmulators),
    project('journeys', inNode, onEmulators),
  ],
};
