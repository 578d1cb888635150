const { buildEditor } = require('./editor/build');

buildEditor();

const swc = ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }];

const retry = '<rootDir>/test/support/retry.ts';

const inNode = { testEnvironment: 'node', transform: { '\\.[jt]sx?$': swc } };

const asOnAPhone = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/support/resolver.js',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  setupFilesAfterEnv: ['<rootDir>/test/support/screenSetup.ts', retry],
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

// Firestore's build for Node speaks gRPC, whose stream the emulator can garble. This one speaks
// WebChannel, as a phone does.
const overWebChannel = {
  setupFiles: ['<rootDir>/test/support/webTransport.js'],
  moduleNameMapper: {
    '^@firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore/dist/index.cjs.js',
  },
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
    project('functions', inNode, onEmulators, overWebChannel),
    project('screens', asOnAPhone, onEmulators, overWebChannel),
    project('journeys', inNode, onEmulators, { setupFilesAfterEnv: [retry] }),
  ],
};
