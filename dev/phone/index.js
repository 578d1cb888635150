import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name } from '../../app.json';
import { mediaEndpoint } from '../../src/api/firebase';
import { signInPersistence } from '../../src/config/signInPersistence';
import { createPhoneDevice } from '../../src/device/createPhoneDevice';
import { connectToEmulators } from '../connectToEmulators';
import { LOOPBACK, portsFor } from '../ports';

// The iOS simulator shares the computer's loopback, and `adb reverse` lends it to Android.
const firebase = connectToEmulators({
  host: LOOPBACK,
  ports: portsFor('dev'),
  persistence: signInPersistence,
});
const device = createPhoneDevice(mediaEndpoint(firebase));

const Root = () => <App firebase={firebase} device={device} />;
AppRegistry.registerComponent(name, () => Root);
