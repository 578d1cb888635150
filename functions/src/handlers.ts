import type { Area } from '../../src/domain/calls/types';
import type { Handlers } from './core/context';

/** Loaded on first use, so that a function starts without the other areas' libraries. */
export const loadHandlers: { [A in Area]: () => Promise<{ handlers: Handlers<A> }> } = {
  account: () => import('./account/handlers'),
  books: () => import('./books/handlers'),
  companies: () => import('./companies/handlers'),
  customers: () => import('./customers/handlers'),
  documents: () => import('./documents/handlers'),
  efactura: () => import('./efactura/handlers'),
  exports: () => import('./exports/handlers'),
  feed: () => import('./feed/handlers'),
  firms: () => import('./firms/handlers'),
  hr: () => import('./hr/handlers'),
  imports: () => import('./imports/handlers'),
  invoices: () => import('./invoices/handlers'),
  notifications: () => import('./notifications/handlers'),
  payroll: () => import('./payroll/handlers'),
  receipts: () => import('./receipts/handlers'),
  register: () => import('./register/handlers'),
  reports: () => import('./reports/handlers'),
  settings: () => import('./settings/handlers'),
  statements: () => import('./statements/handlers'),
  templates: () => import('./templates/handlers'),
};
