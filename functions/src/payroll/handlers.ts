import type { Handlers } from '../core/context';
import { calculate, confirmLaw } from './calculate';
import { close, reopen } from './closing';
import { netPaySpreadsheet, payslips } from './papers';
import { saveEntry } from './saveEntry';

export const handlers: Handlers<'payroll'> = {
  calculate,
  confirmLaw,
  saveEntry,
  close,
  reopen,
  payslips,
  netPaySpreadsheet,
};
