import type { Screens } from '../../navigation/types';

export type PayrollRoutes = {};

export const payrollScreens: Screens<PayrollRoutes> = {};
