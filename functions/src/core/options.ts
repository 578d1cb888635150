import { setGlobalOptions } from 'firebase-functions/options';
import { REGION } from '../../../src/domain/calls/region';

setGlobalOptions({ region: REGION, memory: '512MiB', maxInstances: 20 });
