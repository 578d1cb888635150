import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { LOOPBACK } from '../ports';

/** Serves the app's code to debug builds. Its errors go to this terminal. */
export function startMetro(port: number): { stop(): Promise<void> } {
  const server = require.resolve('./metroServer.js');
  const metro = spawn(process.execPath, [server, LOOPBACK, String(port)], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(metro, 'exit');

  return {
    async stop() {
      metro.kill();
      await exited;
    },
  };
}
