import type { Screens } from '../../navigation/types';

export type CustomersRoutes = {};

export const customersScreens: Screens<CustomersRoutes> = {};
