import { callable } from '../core/callable';

export const statements = callable('statements');
