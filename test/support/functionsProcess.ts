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
    closers.push(() => child.kill('SIGKILL'));
    await once(child, 'message');
    running = child.setMaxListeners(0);
  }

  /** SIGTERM stops it between transactions. After SIGKILL, their locks can hold for a minute. */
  function restart(signal) {
    running.kill(signal);
    running = null;
    return start();
  }

  function handOver(socket) {
    if (!running) {
      return socket.destroy();
    }
    // One that is still on its way when the process dies would stay open, unanswered.
    running.once('exit', () => socket.destroy());
    running.send('connection', socket, error => error && socket.destroy());
  }

  // The port stays here, so that it outlives a restart.
  const door = createServer({ pauseOnConnect: true }, handOver);
  closers.push(() => door.close());
  await Promise.all([start(), once(door.listen(0, LOOPBACK), 'listening')]);
  return { ports: { ...portsFor('test'), functions: door.address().port }, restart };
}
