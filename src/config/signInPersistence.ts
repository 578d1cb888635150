import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { storage } from '../device/storage';

// Firebase exports this to React Native, but leaves it out of its default types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(store: ReactNativeAsyncStorage): Persistence;
}

/** Keeps the user signed in when the app restarts. */
export const signInPersistence: Persistence = getReactNativePersistence(storage);
