import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  createWriteStream,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buildFunctions } from './functionsBundle';
import { LOOPBACK, type Ports, PROJECT_ID } from './ports';
import { requireFreePorts, requirePrerequisites, SetupError } from './preflight';

export interface Emulators {
  /** Resolves when they have stopped, for whatever reason. */
  stopped: Promise<void>;
  stop(): Promise<void>;
  logFile: string;
}

const SERVERS = ['auth', 'firestore', 'functions', 'eventarc', 'tasks', 'hub', 'logging'] as const;

/** Keeps Google's libraries from asking a cloud metadata server for credentials. */
const NO_CLOUD_LOOKUP = { METADATA_SERVER_DETECTION: 'none' };

/** The CLI takes ports only from its configuration, which has to sit in the project's root. */
function writeConfig(ports: Ports): string {
  const file = `firebase.${ports.hub}.local.json`;
  const servers = Object.fromEntries(
    SERVERS.map(name => [name, { host: LOOPBACK, port: ports[name] }]),
  );
  const emulators = {
    ...servers,
    firestore: { ...servers.firestore, websocketPort: ports.firestoreWebsocket },
    ui: { enabled: false },
    // The rules tests keep their records in projects of their own.
    singleProjectMode: false,
  };
  writeFileSync(
    file,
    JSON.stringify({ ...JSON.parse(readFileSync('firebase.json', 'utf8')), emulators }),
  );
  return file;
}

function dataFlags(folder: string | undefined): string[] {
  if (!folder) {
    return [];
  }
  return ['--export-on-exit', folder, ...(existsSync(folder) ? ['--import', folder] : [])];
}

/** Starts Auth, Firestore and Functions. With a folder, their data is kept there between runs. */
export async function startEmulators(ports: Ports, dataFolder?: string): Promise<Emulators> {
  requirePrerequisites();
  await requireFreePorts(Object.fromEntries(SERVERS.map(name => [name, ports[name]])));
  buildFunctions();

  const config = writeConfig(ports);
  // The CLI finds its emulators through a file in the temporary folder, one for each project id.
  const scratch = mkdtempSync(join(tmpdir(), 'raboj-'));
  const flags = ['--only', 'auth,firestore,functions', '--project', PROJECT_ID, '--config', config];
  // Detached, so that Ctrl-C reaches it once, from `stop`: a second signal would skip the export.
  const cli = spawn('firebase', ['emulators:start', ...flags, ...dataFlags(dataFolder)], {
    detached: true,
    env: {
      ...process.env,
      ...NO_CLOUD_LOOKUP,
      TMPDIR: scratch,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });

  mkdirSync('.local', { recursive: true });
  const logFile = `.local/emulators-${ports.hub}.log`;
  const log = createWriteStream(logFile);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });

  const stopped = once(cli, 'exit').then(() => {
    rmSync(config, { force: true });
    rmSync(scratch, { recursive: true, force: true });
  });
  await new Promise<void>((resolve, reject) => {
    createInterface(cli.stdout).on(
      'line',
      line => line.includes('All emulators ready') && resolve(),
    );
    stopped.then(() => reject(new SetupError(`The emulators did not start. See ${logFile}.`)));
  });

  return {
    stopped,
    logFile,
    stop() {
      cli.kill('SIGINT');
      return stopped;
    },
  };
}

/** Call it before the server's code is loaded into this process. */
export function pointAdminSdkAt(ports: Ports): void {
  Object.assign(process.env, NO_CLOUD_LOOKUP, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  });
}

/** For loading data in bulk: the emulator would start a process for each overlapping trigger. */
export async function withoutTriggers<T>(ports: Ports, work: () => Promise<T>): Promise<T> {
  const hub = `http://${LOOPBACK}:${ports.hub}/functions`;
  await fetch(`${hub}/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    return await work();
  } finally {
    await fetch(`${hub}/enableBackgroundTriggers`, { method: 'PUT' });
  }
}
