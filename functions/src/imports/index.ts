import { callable } from '../core/callable';

export const imports = callable('imports', { memory: '1GiB', timeoutSeconds: 120 });
