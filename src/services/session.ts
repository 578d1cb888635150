import { watchUser } from '../api/account';
import { reconnect } from '../api/watch';
import type { User } from '../domain/account/profile';
import type { SessionStore } from '../store/sessionStore';
import type { Services } from './Services';
import { readStored, serialise } from './stored';

const LAST_USER = 'session/user';

/** Keeps the store in step with the signed-in user and the connection. Returns how to stop. */
export function followSession({ firebase, device }: Services, session: SessionStore): () => void {
  // Firebase asks the network before it names the user; the saved screens must not wait for that.
  readStored<User | null>(device.storage, LAST_USER).then(lastUser => {
    if (lastUser && session.getState().user === undefined) {
      session.setState({ user: lastUser });
    }
  });

  const stopUser = watchUser(firebase, user => {
    session.setState(user ? { user } : { user, registration: null });
    device.storage.setItem(LAST_USER, serialise(user)).catch(() => undefined);
  });
  const stopConnection = device.watchConnection(online => {
    if (online && !session.getState().online) {
      reconnect(firebase);
    }
    session.setState({ online });
  });

  return () => {
    stopUser();
    stopConnection();
  };
}
