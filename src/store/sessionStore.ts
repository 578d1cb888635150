import { createStore, type StoreApi } from 'zustand/vanilla';
import type { User } from '../domain/account/profile';
import type { Registration } from '../domain/account/registration';
import { AppError } from '../domain/errors/AppError';

interface SessionState {
  /** Undefined until the phone's storage has been read. */
  user: User | null | undefined;
  online: boolean;
  /** What the sign-up form said, until the server has made the profile from it. */
  registration: Registration | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ user: undefined, online: true, registration: null }));
}

export function refuseIfOffline(session: SessionStore): void {
  if (!session.getState().online) {
    throw new AppError('common.offline');
  }
}
