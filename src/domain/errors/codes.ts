import type { AccountError } from '../account/errors';
import type { BooksError } from '../books/errors';
import type { CompaniesError } from '../companies/errors';
import type { CustomersError } from '../customers/errors';
import type { DocumentsError } from '../documents/errors';
import type { EfacturaError } from '../efactura/errors';
import type { ExportsError } from '../exports/errors';
import type { FeedError } from '../feed/errors';
import type { FirmsError } from '../firms/errors';
import type { HrError } from '../hr/errors';
import type { ImportsError } from '../imports/errors';
import type { InvoicesError } from '../invoices/errors';
import type { PayrollError } from '../payroll/errors';
import type { ReceiptsError } from '../receipts/errors';
import type { RegisterError } from '../register/errors';
import type { ReportsError } from '../reports/errors';
import type { StatementsError } from '../statements/errors';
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
  | `efactura.${EfacturaError}`
  | `exports.${ExportsError}`
  | `feed.${FeedError}`
  | `firms.${FirmsError}`
  | `hr.${HrError}`
  | `imports.${ImportsError}`
  | `invoices.${InvoicesError}`
  | `payroll.${PayrollError}`
  | `receipts.${ReceiptsError}`
  | `register.${RegisterError}`
  | `reports.${ReportsError}`
  | `statements.${StatementsError}`
  | `templates.${TemplatesError}`;
