import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebase, type Firebase } from '../src/api/firebase';
import { REGION } from '../src/domain/calls/region';
import { type Ports, PROJECT_ID } from './ports';

interface Options {
  host: string;
  ports: Pick<Ports, 'auth' | 'firestore' | 'functions'>;
  persistence: Persistence;
  /** Tells apart several clients in one process. */
  appName?: string;
  projectId?: string;
}

export function connectToEmulators({
  host,
  ports,
  persistence,
  appName,
  projectId = PROJECT_ID,
}: Options): Firebase {
  const firebase = createFirebase({ projectId, apiKey: 'emulator' }, persistence, appName);
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return {
    ...firebase,
    mediaUrl: `http://${host}:${ports.functions}/${projectId}/${REGION}/media`,
  };
}
