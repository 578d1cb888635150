import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Serves the app's code to debug builds. Its errors go to this terminal. */
export function startMetro(port: number): { stop(): Promise<void> } {
  const cli = require.resolve('react-native/cli');
  const options = ['--host', '127.0.0.1', '--port', String(port), '--no-interactive'];
  const metro = spawn(process.execPath, [cli, 'start', ...options], {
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
