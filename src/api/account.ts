import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import type { Profile, User } from '../domain/account/profile';
import type { Credentials } from '../domain/account/registration';
import { AppError } from '../domain/errors/AppError';
import type { Language } from '../domain/text/language';
import { rethrowAsAppError, toAppError } from './errors';
import type { Firebase } from './firebase';
import type { RecordSource } from './sources';

export function profileSource(userId: string): RecordSource<Profile> {
  return { path: `users/${userId}`, saved: true };
}

export function watchUser({ auth }: Firebase, listener: (user: User | null) => void): () => void {
  return onAuthStateChanged(auth, user =>
    listener(user && { id: user.uid, email: user.email ?? '' }),
  );
}

export async function createUser(
  { auth }: Firebase,
  { email, password }: Credentials,
): Promise<void> {
  await createUserWithEmailAndPassword(auth, email, password).catch(rethrowAsAppError);
}

export async function signIn({ auth }: Firebase, { email, password }: Credentials): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password).catch(rethrowAsAppError);
}

/** Renews the time of sign-in, which the rules check before an account can be deleted. */
export async function confirmPassword({ auth }: Firebase, password: string): Promise<void> {
  const user = auth.currentUser;
  if (!user?.email) {
    throw new AppError('common.signedOut');
  }
  const credential = EmailAuthProvider.credential(user.email, password);
  await reauthenticateWithCredential(user, credential).catch(error => {
    const refusal = toAppError(error);
    throw refusal.code === 'account.wrongPassword'
      ? new AppError('account.notYourPassword')
      : refusal;
  });
}

export function signOut({ auth }: Firebase): Promise<void> {
  return auth.signOut();
}

/** Succeeds for an unknown address too, so that it tells nobody who has an account. */
export async function sendPasswordReset(
  { auth }: Firebase,
  email: string,
  language: Language,
): Promise<void> {
  auth.languageCode = language;
  await sendPasswordResetEmail(auth, email).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') {
      rethrowAsAppError(error);
    }
  });
}
