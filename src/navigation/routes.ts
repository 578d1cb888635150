import { type AccountRoutes, accountScreens } from '../screens/Account/routes';
import { type BooksRoutes, booksScreens } from '../screens/Books/routes';
import { type CompaniesRoutes, companiesScreens } from '../screens/Companies/routes';
import { type CustomersRoutes, customersScreens } from '../screens/Customers/routes';
import { type DocumentsRoutes, documentsScreens } from '../screens/Documents/routes';
import { type HrRoutes, hrScreens } from '../screens/Hr/routes';
import { type InvoicesRoutes, invoicesScreens } from '../screens/Invoices/routes';
import { type ReceiptsRoutes, receiptsScreens } from '../screens/Receipts/routes';
import { type RegisterRoutes, registerScreens } from '../screens/Register/routes';
import { type ReportsRoutes, reportsScreens } from '../screens/Reports/routes';
import { type TemplatesRoutes, templatesScreens } from '../screens/Templates/routes';
import type { Screens } from './types';

export type AreaRoutes = AccountRoutes &
  BooksRoutes &
  CompaniesRoutes &
  CustomersRoutes &
  DocumentsRoutes &
  HrRoutes &
  InvoicesRoutes &
  ReceiptsRoutes &
  RegisterRoutes &
  ReportsRoutes &
  TemplatesRoutes;

/** Every screen that opens over the tabs. */
export const areaScreens: Screens<AreaRoutes> = {
  ...accountScreens,
  ...booksScreens,
  ...companiesScreens,
  ...customersScreens,
  ...documentsScreens,
  ...hrScreens,
  ...invoicesScreens,
  ...receiptsScreens,
  ...registerScreens,
  ...reportsScreens,
  ...templatesScreens,
};
