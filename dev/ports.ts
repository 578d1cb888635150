const USUAL_PORTS = {
  preview: 5173,
  metro: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  eventarc: 9299,
  tasks: 9499,
  hub: 4400,
  logging: 4500,
};

export type Ports = typeof USUAL_PORTS;

export const LOOPBACK = '127.0.0.1';

/** Firebase never contacts a real project for an id that starts with `demo-`. */
export const PROJECT_ID = 'demo-raboj';

/** Shifting every port lets a second set of servers run beside the first. */
export function portsAt(offset: number): Ports {
  const shifted = Object.entries(USUAL_PORTS).map(([name, port]) => [name, port + offset]);
  return Object.fromEntries(shifted);
}

const OFFSETS = { dev: 0, test: 10, bench: 20 };

/** Tests and the benchmark have emulators of their own, so they never touch the demo's data. */
export function portsFor(purpose: keyof typeof OFFSETS): Ports {
  return portsAt(OFFSETS[purpose] + Number(process.env.RABOJ_PORT_OFFSET ?? 0));
}
