import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { connectToEmulators } from '../../dev/connectToEmulators';
import { LOOPBACK, portsFor } from '../../dev/ports';
import { signIn } from '../../src/api/account';
import { newId } from '../../src/domain/identifiers/ids';

setLogLevel('silent');

const open = [];

afterEach(() => Promise.all(open.splice(0).map(firebase => deleteApp(firebase.auth.app))));

/** The Firebase SDK as one phone has it, signed out. */
export function aClient(ports = portsFor('test')) {
  const firebase = connectToEmulators({
    host: LOOPBACK,
    ports,
    persistence: inMemoryPersistence,
    appName: newId(),
  });
  open.push(firebase);
  return firebase;
}

export async function aClientOf(user, ports?) {
  const firebase = aClient(ports);
  await signIn(firebase, user);
  return firebase;
}
