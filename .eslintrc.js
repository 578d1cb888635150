const tooling = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Shipped code works with dev/ and test/ deleted.',
};
const server = {
  group: ['**/functions/src/**', 'firebase-admin', 'firebase-functions', 'node:*'],
  message: 'The app reaches the server through src/api.',
};
const firebaseSdk = {
  group: ['firebase/*'],
  message: 'Only src/api and src/config know Firebase.',
};
const nativeOnly = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'expo',
    'expo-print',
    'react-native-blob-util',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Only src/device imports native-only libraries.',
};
const react = {
  group: ['react', 'react-native'],
  message: 'This code also runs on the server.',
};

const above = (...layers) => ({
  group: layers.map(layer => `**/${layer}/**`),
  message: 'Data goes one way: screen, hook or service, api, domain.',
});
const views = ['screens', 'navigation', 'components', 'hooks', 'context'];
const flows = ['services', 'store'];
const phoneSide = [...views, ...flows, 'api', 'device', 'i18n', 'theme'];

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [tooling, ...patterns] }] },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'functions/lib/', '.local/', 'editor/bundle.js'],
  env: { es2022: true },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    forbid(['index.js', 'App.tsx', 'src/**'], server, firebaseSdk, nativeOnly),
    forbid(['src/services/**', 'src/store/**'], server, firebaseSdk, nativeOnly, above(...views)),
    forbid(['src/api/**', 'src/config/**'], server, nativeOnly, above(...views, ...flows)),
    forbid(['src/device/**'], server, firebaseSdk, above('screens', ...flows)),
    forbid(['src/domain/**'], server, firebaseSdk, nativeOnly, react, above(...phoneSide)),
    forbid(['functions/src/**'], firebaseSdk, nativeOnly, react, above(...phoneSide)),
  ],
};
