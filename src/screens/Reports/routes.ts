import type { Screens } from '../../navigation/types';

export type ReportsRoutes = {};

export const reportsScreens: Screens<ReportsRoutes> = {};
