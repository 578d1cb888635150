import type { Screens } from '../../navigation/types';

export type CompaniesRoutes = {};

export const companiesScreens: Screens<CompaniesRoutes> = {};
