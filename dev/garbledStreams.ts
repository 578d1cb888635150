import { onLog } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import type { Firebase } from '../src/api/firebase';
import { reconnect } from '../src/api/watch';

/**
 * The emulator can garble its gRPC stream when a write meets a new listener. Node's SDK takes that
 * for an overload, and would wait a minute. Only its log tells, so that is read but not printed.
 */
export function reconnectWhenGarbled(clients: Firebase[]): void {
  setLogLevel('error');
  onLog(({ message }) => message.includes('maximum backoff') && clients.forEach(reconnect));
  const printError = console.error;
  console.error = (...parts) => /@firebase\/firestore/.test(parts[0]) || printError(...parts);
}
