import { callable } from '../core/callable';

export const invoices = callable('invoices');
