import type { PayrollError } from '../../domain/payroll/errors';
import type { payroll as romanian } from '../ro/payroll';
import type { Translation } from '../Translation';

export const payroll: Translation<typeof romanian> = {};

export const payrollErrors: Record<PayrollError, string> = {};
