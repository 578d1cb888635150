import type { PurchaseDetails } from '../../src/domain/books/purchaseSchemas';
import type { Trade } from './cast';

/** Someone that a demo company buys from every month. */
export interface Supplier {
  name: string;
  serial: number;
  series: string;
  sells: string;
  dayOfMonth: number;
  /** Without VAT: so many lei, or so many percent of the month's sales. */
  price: { lei: number } | { percent: number };
  /** Without one, it is paid on the day. */
  termDays?: number;
  isFood?: boolean;
  details?: Partial<PurchaseDetails>;
}

const MERCHANDISE = { kind: 'merchandise' } as const;
const AT_THE_TILL = { isTillReceipt: true, paidFrom: 'cash' } as const;

export const SUPPLIERS: Record<Trade, Supplier[]> = {
  workshop: [
    {
      name: 'Cherestea Bârsa SRL',
      serial: 301,
      series: 'CHB',
      sells: 'Cherestea de stejar și frasin',
      dayOfMonth: 1,
      price: { percent: 22 },
      termDays: 30,
    },
    {
      name: 'Decor Feronerie SRL',
      serial: 302,
      series: 'DF',
      sells: 'Mânere și corpuri de iluminat',
      dayOfMonth: 4,
      price: { percent: 6 },
      termDays: 15,
      details: MERCHANDISE,
    },
    {
      name: 'Carburanți Postăvaru SRL',
      serial: 303,
      series: 'BF',
      sells: 'Motorină',
      dayOfMonth: 6,
      price: { lei: 380 },
      details: { ...AT_THE_TILL, deductiblePercent: 50 },
    },
    {
      name: 'Hale Bartolomeu SRL',
      serial: 304,
      series: 'HB',
      sells: 'Chiria atelierului și utilități',
      dayOfMonth: 14,
      price: { lei: 8600 },
    },
  ],
  shop: [
    {
      name: 'Lactate Mărginimea SRL',
      serial: 305,
      series: 'LM',
      sells: 'Brânzeturi și mezeluri',
      dayOfMonth: 1,
      price: { percent: 33 },
      termDays: 20,
      isFood: true,
      details: MERCHANDISE,
    },
    {
      name: 'Cibin Distribuție SRL',
      serial: 306,
      series: 'CD',
      sells: 'Băcănie și conserve',
      dayOfMonth: 15,
      price: { percent: 33 },
      termDays: 30,
      isFood: true,
      details: MERCHANDISE,
    },
    {
      name: 'Imobiliara Ocnei SRL',
      serial: 307,
      series: 'IO',
      sells: 'Chiria magazinului și utilități',
      dayOfMonth: 12,
      price: { lei: 5200 },
    },
  ],
  studio: [
    {
      name: 'Tipografia Slova SRL',
      serial: 308,
      series: 'TS',
      sells: 'Tipar digital și mostre',
      dayOfMonth: 1,
      price: { percent: 16 },
      termDays: 15,
    },
    {
      name: 'Papetăria Foișor SRL',
      serial: 309,
      series: 'BF',
      sells: 'Hârtie și markere',
      dayOfMonth: 7,
      price: { lei: 90 },
      details: AT_THE_TILL,
    },
    {
      name: 'Birouri Mântuleasa SRL',
      serial: 310,
      series: 'BM',
      sells: 'Chiria biroului',
      dayOfMonth: 14,
      price: { lei: 2100 },
    },
  ],
};
