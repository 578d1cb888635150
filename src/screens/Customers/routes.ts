import type { FiscalCode } from '../../domain/identifiers/fiscalCode';
import type { Screens } from '../../navigation/types';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomerScreen } from './CustomerScreen';

export type CustomersRoutes = {
  Customer: { id: string };
  /** Edits the customer with that id, or adds one, starting from the register if given a code. */
  CustomerForm: { id?: string; fiscalCode?: FiscalCode } | undefined;
};

export const customersScreens: Screens<CustomersRoutes> = {
  Customer: () => CustomerScreen,
  CustomerForm: () => CustomerFormScreen,
};
