import type { PayrollError } from '../../domain/payroll/errors';

export const payroll = {};

export const payrollErrors: Record<PayrollError, string> = {};
