import { callable } from '../core/callable';

export const imports = callable('imports');
