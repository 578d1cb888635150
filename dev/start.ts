import { existsSync, rmSync } from 'node:fs';
import { DEMO_LOGINS, DEMO_PASSWORD, FISCAL_CODE_TO_TRY } from './demo/logins';
import { type Emulators, pointAdminSdkAt, startEmulators, withoutTriggers } from './emulators';
import { watchFunctions } from './functionsBundle';
import { startMetro } from './phone/metro';
import { LOOPBACK, portsFor } from './ports';
import { requireFreePorts, SetupError } from './preflight';
import { startPreview } from './preview/server';

const DATA_FOLDER = '.local/data';

const ports = portsFor('dev');

const interrupted = new Promise<void>(resolve => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => resolve());
  }
});

async function loadDemo(): Promise<true> {
  console.log('Loading a year of demo data…');
  pointAdminSdkAt(ports);
  const demo = await import('./demo/load');
  await withoutTriggers(ports, demo.loadDemo);
  return true;
}

function printWelcome({ logFile }: Emulators): void {
  const logins = Object.values(DEMO_LOGINS).map(
    ({ email, about }) => `  ${email.padEnd(20)}${about}`,
  );
  console.log(`
Răboj is at http://${LOOPBACK}:${ports.preview}

Sign up, or sign in with the password ${DEMO_PASSWORD} as:
${logins.join('\n')}

A fiscal code to try: ${FISCAL_CODE_TO_TRY}
Metro is on port ${ports.metro}; docs/phone.md tells how to connect a phone.
The emulators' log, with any password-reset links, is ${logFile}.
Data is kept in ${DATA_FOLDER}; delete that folder to start afresh. Ctrl-C stops everything.`);
}

async function serveApp(emulators: Emulators): Promise<void> {
  const servers = [await startPreview(ports), startMetro(ports.metro), watchFunctions()];
  printWelcome(emulators);
  const hasCrashed = await Promise.race([interrupted, emulators.stopped.then(() => true)]);
  await Promise.all(servers.map(server => server.stop()));
  if (hasCrashed) {
    throw new SetupError(`The emulators stopped. See ${emulators.logFile}.`);
  }
}

async function main(): Promise<void> {
  await requireFreePorts(ports);
  let hasData = existsSync(DATA_FOLDER);
  console.log('Starting the emulators…');
  const emulators = await startEmulators(ports, DATA_FOLDER);
  try {
    hasData ||= await Promise.race([loadDemo(), interrupted.then(() => false)]);
    if (hasData) {
      await serveApp(emulators);
    }
  } finally {
    console.log('Stopping…');
    await emulators.stop();
    if (!hasData) {
      // Half a demo must not pass for a whole one next time.
      rmSync(DATA_FOLDER, { recursive: true, force: true });
    }
  }
}

main().then(
  () => process.exit(0),
  error => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  },
);
