module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod re-exports namespaces, which React Native's preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Leaves out the components of Paper that the app does not use.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
