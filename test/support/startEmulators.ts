import { pointAdminSdkAt, startEmulators } from '../../dev/emulators';
import { buildFunctions } from '../../dev/functionsBundle';
import { portsFor } from '../../dev/ports';
import { isBusy } from '../../dev/preflight';

export default async function startUnlessRunning() {
  const ports = portsFor('test');
  pointAdminSdkAt(ports);
  // `npm run test:emulators` keeps a set running, which spares each run their start-up.
  if (await isBusy(ports.hub)) {
    buildFunctions();
  } else {
    globalThis.emulators = await startEmulators(ports);
  }
}
