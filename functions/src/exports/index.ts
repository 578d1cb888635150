import { callable } from '../core/callable';

// An export holds its records and its ZIP in memory, and keeps the processor busy.
export const exports = callable('exports', { memory: '2GiB', concurrency: 1, timeoutSeconds: 120 });
