import { AppError, type Problem } from '../domain/errors/AppError';
import type { ErrorCode } from '../domain/errors/codes';

const FIREBASE_CODES: Record<string, ErrorCode | undefined> = {
  'auth/email-already-in-use': 'account.emailTaken',
  'auth/invalid-credential': 'account.wrongPassword',
  'auth/invalid-email': 'common.invalidEmail',
  'auth/network-request-failed': 'common.unreachable',
  'auth/password-does-not-meet-requirements': 'account.weakPassword',
  'auth/too-many-requests': 'account.tooManyAttempts',
  'auth/user-disabled': 'account.disabled',
  'auth/user-not-found': 'account.wrongPassword',
  'auth/user-token-expired': 'common.signedOut',
  'auth/weak-password': 'account.weakPassword',
  'auth/wrong-password': 'account.wrongPassword',

  // The SDK reports a request that got no answer as `internal`. Our own errors carry details.
  'functions/internal': 'common.unreachable',
  'functions/deadline-exceeded': 'common.unreachable',
  'functions/resource-exhausted': 'common.busy',
  'functions/unauthenticated': 'common.signedOut',
  'functions/unavailable': 'common.unreachable',

  // Firestore's codes have no prefix.
  aborted: 'common.busy',
  'deadline-exceeded': 'common.unreachable',
  'not-found': 'common.notFound',
  'permission-denied': 'common.forbidden',
  'resource-exhausted': 'common.busy',
  unauthenticated: 'common.signedOut',
  unavailable: 'common.unreachable',
};

/** Turns whatever Firebase threw into an error that the app can translate. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const { code = '', details } = error as { code?: string; details?: Problem };
  return details?.code
    ? new AppError(details.code, details.params)
    : new AppError(FIREBASE_CODES[code] ?? 'common.unexpected', { cause: String(error) });
}

export function rethrowAsAppError(error: unknown): never {
  throw toAppError(error);
}
