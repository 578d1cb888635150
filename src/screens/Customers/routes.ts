import type { Party } from '../../domain/parties/party';
import type { Screens } from '../../navigation/types';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomerScreen } from './CustomerScreen';

export type CustomersRoutes = {
  Customer: { id: string };
  /** Edits the customer with that id, or adds one. */
  CustomerForm: { id?: string; prefill?: Partial<Party> } | undefined;
};

export const customersScreens: Screens<CustomersRoutes> = {
  Customer: () => CustomerScreen,
  CustomerForm: () => CustomerFormScreen,
};
