const { getDefaultConfig } = require('@react-native/metro-config');
const { buildEditor } = require('./editor/build');

// Gradle, Xcode and the dev server all read this file before they bundle the app.
buildEditor();

module.exports = getDefaultConfig(__dirname);
