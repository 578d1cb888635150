import type { EventKind } from '../../domain/books/event';
import type { PurchasePrefill } from '../../domain/books/prefill';
import type { Screens } from '../../navigation/types';
import { EventFormScreen } from './EventFormScreen';
import { EventScreen } from './EventScreen';
import { EventsScreen } from './EventsScreen';
import { LockScreen } from './LockScreen';
import { PurchaseFormScreen } from './PurchaseFormScreen';
import { PurchaseScreen } from './PurchaseScreen';
import { PurchasesScreen } from './PurchasesScreen';

export type BooksRoutes = {
  Purchases: undefined;
  Purchase: { id: string };
  PurchaseForm: { prefill?: PurchasePrefill | null; documentId?: string | null } | undefined;
  BookEvents: undefined;
  BookEvent: { id: string };
  BookEventForm: { kind: EventKind };
  BooksLock: undefined;
};

export const booksScreens: Screens<BooksRoutes> = {
  Purchases: () => PurchasesScreen,
  Purchase: () => PurchaseScreen,
  PurchaseForm: () => PurchaseFormScreen,
  BookEvents: () => EventsScreen,
  BookEvent: () => EventScreen,
  BookEventForm: () => EventFormScreen,
  BooksLock: () => LockScreen,
};
