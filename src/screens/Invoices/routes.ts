import type { Draft } from '../../domain/invoices/draft';
import type { Invoice } from '../../domain/invoices/invoice';
import type { Screens } from '../../navigation/types';
import { InvoiceFormScreen } from './form/InvoiceFormScreen';
import { InvoiceScreen } from './InvoiceScreen';
import { OpeningInvoiceScreen } from './OpeningInvoiceScreen';
import { StornoScreen } from './StornoScreen';

export type InvoicesRoutes = {
  Invoice: { id: string };
  InvoiceForm: { customerId?: string; draft?: Draft; copyOf?: Invoice } | undefined;
  OpeningInvoice: undefined;
  Storno: { invoice: Invoice };
};

export const invoicesScreens: Screens<InvoicesRoutes> = {
  Invoice: () => InvoiceScreen,
  InvoiceForm: () => InvoiceFormScreen,
  OpeningInvoice: () => OpeningInvoiceScreen,
  Storno: () => StornoScreen,
};
