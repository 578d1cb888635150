import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createFirebase, mediaEndpoint } from './src/api/firebase';
import { firebaseSettings } from './src/config/firebaseSettings';
import { missingSettings } from './src/config/missingSettings';
import { NotConfiguredScreen } from './src/config/NotConfiguredScreen';
import { signInPersistence } from './src/config/signInPersistence';
import { createPhoneDevice } from './src/device/createPhoneDevice';

function createRoot() {
  const missing = missingSettings(firebaseSettings);
  if (missing.length > 0) {
    return () => createElement(NotConfiguredScreen, { missing });
  }
  const firebase = createFirebase(firebaseSettings, signInPersistence);
  const device = createPhoneDevice(mediaEndpoint(firebase));
  return () => createElement(App, { firebase, device });
}

const Root = createRoot();
AppRegistry.registerComponent(name, () => Root);
