import type { AccountError } from '../account/errors';
import type { BooksError } from '../books/errors';
import type { CompaniesError } from '../companies/errors';
import type { CustomersError } from '../customers/errors';
import type { DocumentsError } from '../documents/errors';
import type { FeedError } from '../feed/errors';
import type { FirmsError } from '../firms/errors';
import type { HrError } from '../hr/errors';
import type { InvoicesError } from '../invoices/errors';
import type { NotificationsError } from '../notifications/errors';
import type { ReceiptsError } from '../receipts/errors';
import type { RegisterError } from '../register/errors';
import type { ReportsError } from '../reports/errors';
import type { SettingsError } from '../settings/errors';
import type { TemplatesError } from '../templates/errors';
import type { CommonError } from './common';

/** Each has its sentence in src/i18n, under `errors`. */
export type ErrorCode =
  | `common.${CommonError}`
  | `account.${AccountError}`
  | `books.${BooksError}`
  | `companies.${CompaniesError}`
  | `customers.${CustomersError}`
  | `documents.${DocumentsError}`
  | `feed.${FeedError}`
  | `firms.${FirmsError}`
  | `hr.${HrError}`
  | `invoices.${InvoicesError}`
  | `notifications.${NotificationsError}`
  | `receipts.${ReceiptsError}`
  | `register.${RegisterError}`
  | `reports.${ReportsError}`
  | `settings.${SettingsError}`
  | `templates.${TemplatesError}`;
