import type { Area } from '../../src/domain/calls/types';
import type { Handlers } from './core/context';

/** Loaded on first use, so that a function starts without the other areas' libraries. */
export const loadHandlers: { [A in Area]: () => Promise<{ handlers: Handlers<A> }> } = {
  account: () => import('./account/handlers'),
  books: () => import('./books/handlers'),
  companies: () => import('./companies/handlers'),
  customers: () => import('./customers/handlers'),
  documents: () => import('./documents/handlers'),
  feed: () => import('./feed/handlers'),
  firms: () => import('./firms/handlers'),
  hr: () => import('./hr/handlers'),
  invoices: () => import('./invoices/handlers'),
  notifications: () => import('./notifications/handlers'),
  receipts: () => import('./receipts/handlers'),
  register: () => import('./register/handlers'),
  reports: () => import('./reports/handlers'),
  settings: () => import('./settings/handlers'),
  templates: () => import('./templates/handlers'),
};
