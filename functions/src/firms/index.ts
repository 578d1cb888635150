import { callable } from '../core/callable';

export const firms = callable('firms');
