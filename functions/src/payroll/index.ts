import { callable } from '../core/callable';

export const payroll = callable('payroll');
