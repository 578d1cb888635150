import { startEmulators } from '../../dev/emulators';
import { portsFor } from '../../dev/ports';

startEmulators(portsFor('test')).then(emulators => {
  console.log('The test emulators are running. Stop them with Ctrl-C.');
  process.on('SIGINT', emulators.stop).on('SIGTERM', emulators.stop);
});
