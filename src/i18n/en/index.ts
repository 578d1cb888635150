import type { ro } from '../ro';
import type { Translation } from '../Translation';
import { account, accountErrors } from './account';
import { books, booksErrors } from './books';
import { common } from './common';
import { commonErrors } from './commonErrors';
import { companies, companiesErrors } from './companies';
import { customers, customersErrors } from './customers';
import { documents, documentsErrors } from './documents';
import { feed, feedErrors } from './feed';
import { firms, firmsErrors } from './firms';
import { hr, hrErrors } from './hr';
import { invoices, invoicesErrors } from './invoices';
import { notifications, notificationsErrors } from './notifications';
import { receipts, receiptsErrors } from './receipts';
import { register, registerErrors } from './register';
import { reports, reportsErrors } from './reports';
import { settings, settingsErrors } from './settings';
import { shell } from './shell';
import { templates, templatesErrors } from './templates';

export const en: Translation<typeof ro> = {
  account,
  books,
  common,
  companies,
  customers,
  documents,
  feed,
  firms,
  hr,
  invoices,
  notifications,
  receipts,
  register,
  reports,
  settings,
  shell,
  templates,
  errors: {
    common: commonErrors,
    account: accountErrors,
    books: booksErrors,
    companies: companiesErrors,
    customers: customersErrors,
    documents: documentsErrors,
    feed: feedErrors,
    firms: firmsErrors,
    hr: hrErrors,
    invoices: invoicesErrors,
    notifications: notificationsErrors,
    receipts: receiptsErrors,
    register: registerErrors,
    reports: reportsErrors,
    settings: settingsErrors,
    templates: templatesErrors,
  },
};
