import type { ro } from '../ro';
import type { Translation } from '../Translation';
import { account, accountErrors } from './account';
import { books, booksErrors } from './books';
import { common } from './common';
import { commonErrors } from './commonErrors';
import { companies, companiesErrors } from './companies';
import { customers, customersErrors } from './customers';
import { documents, documentsErrors } from './documents';
import { hr, hrErrors } from './hr';
import { invoices, invoicesErrors } from './invoices';
import { receipts, receiptsErrors } from './receipts';
import { register, registerErrors } from './register';
import { reports, reportsErrors } from './reports';
import { templates, templatesErrors } from './templates';

export const en: Translation<typeof ro> = {
  account,
  books,
  common,
  companies,
  customers,
  documents,
  hr,
  invoices,
  receipts,
  register,
  reports,
  templates,
  errors: {
    common: commonErrors,
    account: accountErrors,
    books: booksErrors,
    companies: companiesErrors,
    customers: customersErrors,
    documents: documentsErrors,
    hr: hrErrors,
    invoices: invoicesErrors,
    receipts: receiptsErrors,
    register: registerErrors,
    reports: reportsErrors,
    templates: templatesErrors,
  },
};
