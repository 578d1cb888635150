import type { FiscalCode } from '../../domain/identifiers/fiscalCode';
import type { Screens } from '../../navigation/types';
import { CompanyCheckScreen } from './CompanyCheckScreen';

export type RegisterRoutes = {
  /** With a code, checks it at once. */
  CompanyCheck: { fiscalCode: FiscalCode } | undefined;
};

export const registerScreens: Screens<RegisterRoutes> = {
  CompanyCheck: () => CompanyCheckScreen,
};
