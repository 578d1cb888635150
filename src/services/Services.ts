import type { Firebase } from '../api/firebase';
import type { Device } from '../device/Device';

/** What differs between a phone, the browser preview and a test. */
export interface Services {
  firebase: Firebase;
  device: Device;
}
