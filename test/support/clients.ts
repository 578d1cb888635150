import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { connectToEmulators } from '../../dev/connectToEmulators';
import { LOOPBACK, portsFor } from '../../dev/ports';
import { signIn } from '../../src/api/account';
import { newId } from '../../src/domain/identifiers/ids';

const open = [];

setLogLevel('silent');

afterEach(() => Promise.all(open.splice(0).map(firebase => deleteApp(firebase.auth.app))));

/** The Firebase SDK as one phone has it, signed out. */
export function aClient(ports = portsFor('test'), projectId?) {
  const firebase = connectToEmulators({
    host: LOOPBACK,
    ports,
    projectId,
    persistence: inMemoryPersistence,
    appName: newId(),
  });
  open.push(firebase);
  return firebase;
}

export async function aClientOf(user, ports?, projectId?) {
  const firebase = aClient(ports, projectId);
  await signIn(firebase, user);
  return firebase;
}
