import { accountCalls } from '../account/calls';
import { booksCalls } from '../books/calls';
import { companiesCalls } from '../companies/calls';
import { customersCalls } from '../customers/calls';
import { documentsCalls } from '../documents/calls';
import { feedCalls } from '../feed/calls';
import { firmsCalls } from '../firms/calls';
import { hrCalls } from '../hr/calls';
import { invoicesCalls } from '../invoices/calls';
import { notificationsCalls } from '../notifications/calls';
import { receiptsCalls } from '../receipts/calls';
import { registerCalls } from '../register/calls';
import { reportsCalls } from '../reports/calls';
import { settingsCalls } from '../settings/calls';
import { templatesCalls } from '../templates/calls';

/** Every call that the app can make, by the callable function that serves it. */
export const calls = {
  account: accountCalls,
  books: booksCalls,
  companies: companiesCalls,
  customers: customersCalls,
  documents: documentsCalls,
  feed: feedCalls,
  firms: firmsCalls,
  hr: hrCalls,
  invoices: invoicesCalls,
  notifications: notificationsCalls,
  receipts: receiptsCalls,
  register: registerCalls,
  reports: reportsCalls,
  settings: settingsCalls,
  templates: templatesCalls,
};
