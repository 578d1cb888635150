import type { Month } from '../../domain/dates/months';
import type { Screens } from '../../navigation/types';
import { EntryScreen } from './EntryScreen';
import { LawScreen } from './LawScreen';
import { PaymentsScreen } from './PaymentsScreen';
import { PayrollScreen } from './PayrollScreen';
import { PayslipScreen } from './PayslipScreen';

export type PayrollRoutes = {
  Payroll: { id: Month };
  PayrollLaw: { month: Month };
  PayrollPayments: { month: Month };
  Payslip: { month: Month; employeeId: string };
  PayslipEntry: { month: Month; employeeId: string };
};

export const payrollScreens: Screens<PayrollRoutes> = {
  Payroll: () => PayrollScreen,
  PayrollLaw: () => LawScreen,
  PayrollPayments: () => PaymentsScreen,
  Payslip: () => PayslipScreen,
  PayslipEntry: () => EntryScreen,
};
