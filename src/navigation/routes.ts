import { type BooksRoutes, booksScreens } from '../screens/Books/routes';
import { type CompaniesRoutes, companiesScreens } from '../screens/Companies/routes';
import { type CustomersRoutes, customersScreens } from '../screens/Customers/routes';
import { type DocumentsRoutes, documentsScreens } from '../screens/Documents/routes';
import { type EfacturaRoutes, efacturaScreens } from '../screens/Efactura/routes';
import { type ExportsRoutes, exportsScreens } from '../screens/Exports/routes';
import { type FeedRoutes, feedScreens } from '../screens/Feed/routes';
import { type FirmsRoutes, firmsScreens } from '../screens/Firms/routes';
import { type HrRoutes, hrScreens } from '../screens/Hr/routes';
import { type ImportsRoutes, importsScreens } from '../screens/Imports/routes';
import { type InvoicesRoutes, invoicesScreens } from '../screens/Invoices/routes';
import { type NotificationsRoutes, notificationsScreens } from '../screens/Notifications/routes';
import { type PapersRoutes, papersScreens } from '../screens/Papers/routes';
import { type PayrollRoutes, payrollScreens } from '../screens/Payroll/routes';
import { type ReceiptsRoutes, receiptsScreens } from '../screens/Receipts/routes';
import { type RegisterRoutes, registerScreens } from '../screens/Register/routes';
import { type ReportsRoutes, reportsScreens } from '../screens/Reports/routes';
import { type SettingsRoutes, settingsScreens } from '../screens/Settings/routes';
import { type StatementsRoutes, statementsScreens } from '../screens/Statements/routes';
import { type TemplatesRoutes, templatesScreens } from '../screens/Templates/routes';
import type { Screens } from './types';

export type AreaRoutes = BooksRoutes &
  CompaniesRoutes &
  CustomersRoutes &
  DocumentsRoutes &
  EfacturaRoutes &
  ExportsRoutes &
  FeedRoutes &
  FirmsRoutes &
  HrRoutes &
  ImportsRoutes &
  InvoicesRoutes &
  NotificationsRoutes &
  PapersRoutes &
  PayrollRoutes &
  ReceiptsRoutes &
  RegisterRoutes &
  ReportsRoutes &
  SettingsRoutes &
  StatementsRoutes &
  TemplatesRoutes;

/** Every screen that opens over the tabs. */
export const areaScreens: Screens<AreaRoutes> = {
  ...booksScreens,
  ...companiesScreens,
  ...customersScreens,
  ...documentsScreens,
  ...efacturaScreens,
  ...exportsScreens,
  ...feedScreens,
  ...firmsScreens,
  ...hrScreens,
  ...importsScreens,
  ...invoicesScreens,
  ...notificationsScreens,
  ...papersScreens,
  ...payrollScreens,
  ...receiptsScreens,
  ...registerScreens,
  ...reportsScreens,
  ...settingsScreens,
  ...statementsScreens,
  ...templatesScreens,
};
