import { type BooksRoutes, booksScreens } from '../screens/Books/routes';
import { type CompaniesRoutes, companiesScreens } from '../screens/Companies/routes';
import { type CustomersRoutes, customersScreens } from '../screens/Customers/routes';
import { type DocumentsRoutes, documentsScreens } from '../screens/Documents/routes';
import { type FeedRoutes, feedScreens } from '../screens/Feed/routes';
import { type FirmsRoutes, firmsScreens } from '../screens/Firms/routes';
import { type HrRoutes, hrScreens } from '../screens/Hr/routes';
import { type InvoicesRoutes, invoicesScreens } from '../screens/Invoices/routes';
import { type NotificationsRoutes, notificationsScreens } from '../screens/Notifications/routes';
import { type PapersRoutes, papersScreens } from '../screens/Papers/routes';
import { type ReceiptsRoutes, receiptsScreens } from '../screens/Receipts/routes';
import { type RegisterRoutes, registerScreens } from '../screens/Register/routes';
import { type ReportsRoutes, reportsScreens } from '../screens/Reports/routes';
import { type SettingsRoutes, settingsScreens } from '../screens/Settings/routes';
import { type TemplatesRoutes, templatesScreens } from '../screens/Templates/routes';
import type { Screens } from './types';

export type AreaRoutes = BooksRoutes &
  CompaniesRoutes &
  CustomersRoutes &
  DocumentsRoutes &
  FeedRoutes &
  FirmsRoutes &
  HrRoutes &
  InvoicesRoutes &
  NotificationsRoutes &
  PapersRoutes &
  ReceiptsRoutes &
  RegisterRoutes &
  ReportsRoutes &
  SettingsRoutes &
  TemplatesRoutes;

/** Every screen that opens over the tabs. */
export const areaScreens: Screens<AreaRoutes> = {
  ...booksScreens,
  ...companiesScreens,
  ...customersScreens,
  ...documentsScreens,
  ...feedScreens,
  ...firmsScreens,
  ...hrScreens,
  ...invoicesScreens,
  ...notificationsScreens,
  ...papersScreens,
  ...receiptsScreens,
  ...registerScreens,
  ...reportsScreens,
  ...settingsScreens,
  ...templatesScreens,
};
