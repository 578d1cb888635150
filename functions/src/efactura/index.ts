import { callable } from '../core/callable';

// Parsed XML takes many times its file's size in memory.
export const efactura = callable('efactura', { memory: '1GiB', concurrency: 8 });
