import { callable } from '../core/callable';

// A run for thousands of people can outlast the default minute.
export const payroll = callable('payroll', { timeoutSeconds: 300 });
