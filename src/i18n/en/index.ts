import type { ro } from '../ro';
import type { Translation } from '../Translation';
import { account, accountErrors } from './account';
import { books, booksErrors } from './books';
import { common } from './common';
import { commonErrors } from './commonErrors';
import { companies, companiesErrors } from './companies';
import { customers, customersErrors } from './customers';
import { documents, documentsErrors } from './documents';
import { efactura, efacturaErrors } from './efactura';
import { exports, exportsErrors } from './exports';
import { feed, feedErrors } from './feed';
import { firms, firmsErrors } from './firms';
import { hr, hrErrors } from './hr';
import { imports, importsErrors } from './imports';
import { invoices, invoicesErrors } from './invoices';
import { notifications } from './notifications';
import { payroll, payrollErrors } from './payroll';
import { receipts, receiptsErrors } from './receipts';
import { register, registerErrors } from './register';
import { reports, reportsErrors } from './reports';
import { settings } from './settings';
import { shell } from './shell';
import { statements, statementsErrors } from './statements';
import { templates, templatesErrors } from './templates';

export const en: Translation<typeof ro> = {
  account,
  books,
  common,
  companies,
  customers,
  documents,
  efactura,
  exports,
  feed,
  firms,
  hr,
  imports,
  invoices,
  notifications,
  payroll,
  receipts,
  register,
  reports,
  settings,
  shell,
  statements,
  templates,
  errors: {
    common: commonErrors,
    account: accountErrors,
    books: booksErrors,
    companies: companiesErrors,
    customers: customersErrors,
    documents: documentsErrors,
    efactura: efacturaErrors,
    exports: exportsErrors,
    feed: feedErrors,
    firms: firmsErrors,
    hr: hrErrors,
    imports: importsErrors,
    invoices: invoicesErrors,
    payroll: payrollErrors,
    receipts: receiptsErrors,
    register: registerErrors,
    reports: reportsErrors,
    statements: statementsErrors,
    templates: templatesErrors,
  },
};
