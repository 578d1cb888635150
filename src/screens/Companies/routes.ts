import type { Screens } from '../../navigation/types';
import { AddCompanyScreen } from './AddCompanyScreen';
import { CompaniesScreen } from './CompaniesScreen';

export type CompaniesRoutes = {
  Companies: undefined;
  AddCompany: undefined;
};

export const companiesScreens: Screens<CompaniesRoutes> = {
  Companies: () => CompaniesScreen,
  AddCompany: () => AddCompanyScreen,
};
