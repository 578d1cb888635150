import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, getIdToken, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';
import type { MediaEndpoint } from '../device/Device';
import { REGION } from '../domain/calls/region';
import { AppError } from '../domain/errors/AppError';
import { rethrowAsAppError } from './errors';

export interface Firebase {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  mediaUrl: string;
}

export function createFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): Firebase {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, REGION),
    mediaUrl: `https://${REGION}-${options.projectId}.cloudfunctions.net/media`,
  };
}

export function mediaEndpoint({ auth, mediaUrl }: Firebase): MediaEndpoint {
  return { url: mediaUrl, getToken: () => tokenOf(auth) };
}

export async function tokenOf(auth: Auth): Promise<string> {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new AppError('common.signedOut');
  }
  return getIdToken(auth.currentUser).catch(rethrowAsAppError);
}
