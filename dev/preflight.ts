import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { LOOPBACK, type Ports } from './ports';

/** A problem with the developer's set-up, which its message explains in full. */
export class SetupError extends Error {}

const PREREQUISITES = [
  // A Mac has a `java` command even without Java.
  { check: 'java -version', name: 'Java 17 or later, which the Firestore emulator runs on' },
  {
    check: 'command -v firebase',
    name: 'the Firebase CLI (npm install --global firebase-tools@14)',
  },
];

export function requirePrerequisites(): void {
  const missing = PREREQUISITES.filter(
    ({ check }) => spawnSync(check, { shell: true }).status !== 0,
  );
  if (missing.length > 0) {
    throw new SetupError(missing.map(({ name }) => `Missing from the PATH: ${name}.`).join('\n'));
  }
}

export function isBusy(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(true));
    server.listen(port, LOOPBACK, () => server.close(() => resolve(false)));
  });
}

export async function requireFreePorts(ports: Partial<Ports>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isBusy(port)) {
      throw new SetupError(
        `Port ${port} (${name}) is busy. Stop what uses it, or move every port with RABOJ_PORT_OFFSET=100.`,
      );
    }
  }
}
