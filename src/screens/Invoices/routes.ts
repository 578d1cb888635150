import type { Screens } from '../../navigation/types';

export type InvoicesRoutes = {};

export const invoicesScreens: Screens<InvoicesRoutes> = {};
