import type { AccountError } from '../account/errors';
import type { BooksError } from '../books/errors';
import type { CompaniesError } from '../companies/errors';
import type { CustomersError } from '../customers/errors';
import type { DocumentsError } from '../documents/errors';
import type { HrError } from '../hr/errors';
import type { InvoicesError } from '../invoices/errors';
import type { ReceiptsError } from '../receipts/errors';
import type { RegisterError } from '../register/errors';
import type { ReportsError } from '../reports/errors';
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
  | `hr.${HrError}`
  | `invoices.${InvoicesError}`
  | `receipts.${ReceiptsError}`
  | `register.${RegisterError}`
  | `reports.${ReportsError}`
  | `templates.${TemplatesError}`;
