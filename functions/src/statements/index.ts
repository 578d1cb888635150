import { callable } from '../core/callable';

export const statements = callable('statements', { memory: '1GiB', timeoutSeconds: 120 });
