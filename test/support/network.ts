import { EventEmitter, once } from 'node:events';
import { connect, createServer } from 'node:net';
import { LOOPBACK, portsFor } from '../../dev/ports';

const closers = [];

afterEach(() => closers.splice(0).forEach(close => close()));

/** A way to the test emulators that can really be cut: give its `ports` to a client. */
export async function aCuttableNetwork({ auth, firestore, functions } = portsFor('test')) {
  const sockets = new Set();
  let isUp = true;
  const replies = new EventEmitter();

  function relay(socket, port) {
    if (!isUp) {
      return socket.destroy();
    }
    const upstream = connect(port, LOOPBACK).on('data', () => replies.emit('arriving'));
    for (const [from, to] of [
      [socket, upstream],
      [upstream, socket],
    ]) {
      sockets.add(from);
      from
        .on('error', () => to.destroy())
        .on('close', () => sockets.delete(from))
        .pipe(to);
    }
  }

  async function relayTo(port) {
    const server = createServer(socket => relay(socket, port)).listen(0, LOOPBACK);
    closers.push(() => server.close());
    await once(server, 'listening');
    return server.address().port;
  }

  function cut() {
    isUp = false;
    sockets.forEach(socket => socket.destroy());
  }

  function restore() {
    isUp = true;
  }

  closers.push(cut);
  const ports = {
    auth: await relayTo(auth),
    firestore: await relayTo(firestore),
    functions: await relayTo(functions),
  };
  // A cut while a piece of a reply is `arriving` loses that piece.
  return { ports, cut, restore, replies };
}
