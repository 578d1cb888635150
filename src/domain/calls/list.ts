import { accountCalls } from '../account/calls';
import { booksCalls } from '../books/calls';
import { companiesCalls } from '../companies/calls';
import { customersCalls } from '../customers/calls';
import { documentsCalls } from '../documents/calls';
import { efacturaCalls } from '../efactura/calls';
import { exportsCalls } from '../exports/calls';
import { feedCalls } from '../feed/calls';
import { firmsCalls } from '../firms/calls';
import { hrCalls } from '../hr/calls';
import { importsCalls } from '../imports/calls';
import { invoicesCalls } from '../invoices/calls';
import { notificationsCalls } from '../notifications/calls';
import { payrollCalls } from '../payroll/calls';
import { receiptsCalls } from '../receipts/calls';
import { registerCalls } from '../register/calls';
import { reportsCalls } from '../reports/calls';
import { settingsCalls } from '../settings/calls';
import { statementsCalls } from '../statements/calls';
import { templatesCalls } from '../templates/calls';

/** Every call that the app can make, by the callable function that serves it. */
export const calls = {
  account: accountCalls,
  books: booksCalls,
  companies: companiesCalls,
  customers: customersCalls,
  documents: documentsCalls,
  efactura: efacturaCalls,
  exports: exportsCalls,
  feed: feedCalls,
  firms: firmsCalls,
  hr: hrCalls,
  imports: importsCalls,
  invoices: invoicesCalls,
  notifications: notificationsCalls,
  payroll: payrollCalls,
  receipts: receiptsCalls,
  register: registerCalls,
  reports: reportsCalls,
  settings: settingsCalls,
  statements: statementsCalls,
  templates: templatesCalls,
};
