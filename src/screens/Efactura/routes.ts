import type { ReceivedSummary } from '../../domain/efactura/received';
import type { Screens } from '../../navigation/types';
import { EfacturaScreen } from './EfacturaScreen';
import { ExchangeRateScreen } from './ExchangeRateScreen';
import { ReceivedInvoiceScreen } from './ReceivedInvoiceScreen';

export type EfacturaRoutes = {
  Efactura: undefined;
  ReceivedInvoice: { fileId: string };
  ExchangeRate: { documentId: string; summary: ReceivedSummary };
};

export const efacturaScreens: Screens<EfacturaRoutes> = {
  Efactura: () => EfacturaScreen,
  ReceivedInvoice: () => ReceivedInvoiceScreen,
  ExchangeRate: () => ExchangeRateScreen,
};
