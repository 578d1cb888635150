import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { mediaEndpoint } from '../../src/api/firebase';
import { connectToEmulators } from '../connectToEmulators';
import { LOOPBACK, type Ports } from '../ports';
import { createBrowserDevice } from './device/createBrowserDevice';

/** Filled in by the bundler. */
declare const PORTS: Ports;

const firebase = connectToEmulators({
  host: LOOPBACK,
  ports: PORTS,
  persistence: browserLocalPersistence,
});
const device = createBrowserDevice(mediaEndpoint(firebase));
navigator.serviceWorker.register('/keptFiles.js');

AppRegistry.registerComponent('raboj', () => () => <App firebase={firebase} device={device} />);
AppRegistry.runApplication('raboj', { rootTag: document.getElementById('root') });
