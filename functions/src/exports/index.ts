import { callable } from '../core/callable';

export const exports = callable('exports');
