import { callable } from '../core/callable';

export const customers = callable('customers');
