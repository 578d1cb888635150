import { once } from 'node:events';
import { existsSync, rmSync } from 'node:fs';
import { type Emulators, pointAdminSdkAt, startEmulators, withoutTriggers } from './emulators';
import { watchFunctions } from './functionsBundle';
import { startMetro } from './phone/metro';
import { portsFor } from './ports';
import { requireFreePorts, SetupError } from './preflight';
import { startPreview } from './preview/server';
import { printWelcome } from './welcome';

const DATA_FOLDER = '.local/data';

const ports = portsFor('dev');

const interruption = new AbortController();
const interrupted = once(interruption.signal, 'abort').then(() => console.log('Stopping…'));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => interruption.abort());
}

/** Says whether the work got to its end. */
async function unlessInterrupted(work: () => Promise<unknown>): Promise<boolean> {
  if (!interruption.signal.aborted) {
    await Promise.race([work(), interrupted]);
  }
  return !interruption.signal.aborted;
}

async function loadDemo(): Promise<void> {
  console.log('Loading a year of demo data, this first time only…');
  const demo = await import('./demo/load');
  await withoutTriggers(ports, demo.loadDemo);
}

async function catchUp(): Promise<void> {
  const { runMissedJobs } = await import('./missedJobs');
  await runMissedJobs(Date.now());
}

async function serveApp({ stopped, logFile }: Emulators): Promise<void> {
  const servers = [await startPreview(ports), startMetro(ports.metro), watchFunctions()];
  printWelcome(ports, logFile, DATA_FOLDER);
  const hasCrashed = await unlessInterrupted(() => stopped);
  await Promise.allSettled(servers.map(server => server.stop()));
  if (hasCrashed) {
    throw new SetupError(`The emulators stopped. See ${logFile}.`);
  }
}

async function main(): Promise<void> {
  await requireFreePorts(ports);
  let hasData = existsSync(DATA_FOLDER);
  console.log('Starting the emulators…');
  // Never cut short: stopped halfway through reading the data, they could save that half over it.
  const emulators = await startEmulators(ports, DATA_FOLDER);
  try {
    pointAdminSdkAt(ports);
    hasData ||= await unlessInterrupted(loadDemo);
    if (await unlessInterrupted(catchUp)) {
      await serveApp(emulators);
    }
  } finally {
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
