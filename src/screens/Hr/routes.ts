import type { Screens } from '../../navigation/types';
import { EmployeeFormScreen } from './EmployeeFormScreen';
import { EmployeeScreen } from './EmployeeScreen';

export type HrRoutes = {
  Employee: { id: string };
  /** With no id, it adds an employee. */
  EmployeeForm: { id: string } | undefined;
};

export const hrScreens: Screens<HrRoutes> = {
  Employee: () => EmployeeScreen,
  EmployeeForm: () => EmployeeFormScreen,
};
