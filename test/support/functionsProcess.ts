import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { LOOPBACK, portsFor } from '../../dev/ports';

const closers = [];

afterAll(() => closers.splice(0).forEach(close => close()));

/**
 * The built functions, working on that project in a process that only this test file uses. Give
 * its `ports` to a client.
 */
export async function aFunctionsProcess(projectId) {
  let running = null;

  async function start() {
    const child = fork(require.resolve('./functionsServer'), [projectId], {
      env: process.env,
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    createInterface(child.stderr).on(
      'line',
      line => line.includes('"WARNING"') || console.error(line),
    );
    closers.push(() => child.kill());
    await once(child, 'message');
    running = child;
  }

  function restart() {
    running.kill('SIGKILL');
    running = null;
    return start();
  }

  // The port stays here, so that it outlives a restart.
  const door = createServer({ pauseOnConnect: true }, socket =>
    running
      ? running.send('connection', socket, error => error && socket.destroy())
      : socket.destroy(),
  );
  closers.push(() => door.close());
  await Promise.all([start(), once(door.listen(0, LOOPBACK), 'listening')]);
  return { ports: { ...portsFor('test'), functions: door.address().port }, restart };
}
