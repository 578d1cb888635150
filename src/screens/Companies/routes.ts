import type { Screens } from '../../navigation/types';
import { AddCompanyScreen } from './AddCompanyScreen';
import { CompaniesScreen } from './CompaniesScreen';
import { CompanySettingsScreen } from './CompanySettingsScreen';

export type CompaniesRoutes = {
  Companies: undefined;
  AddCompany: undefined;
  CompanySettings: undefined;
};

export const companiesScreens: Screens<CompaniesRoutes> = {
  Companies: () => CompaniesScreen,
  AddCompany: () => AddCompanyScreen,
  CompanySettings: () => CompanySettingsScreen,
};
