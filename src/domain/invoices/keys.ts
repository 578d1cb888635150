import type { Bani } from '../money/bani';
import { dayKey } from '../records/newestFirst';
import { searchKeysOf } from '../text/searchKeys';
import type { Invoice } from './invoice';

// Firestore combines equality filters freely, and with a range of ids, but wants an index for each
// combination with any other range. So the id carries the date, and amounts become yes-or-no steps.

const MAX_NUMBER = 999_999_999;

/** 10, 20 … 90, 100, 200 … 900,000 lei. */
export const AMOUNT_STEPS: Bani[] = [1e3, 1e4, 1e5, 1e6, 1e7].flatMap(unit =>
  [1, 2, 3, 4, 5, 6, 7, 8, 9].map(count => count * unit),
);

export function stepKey(step: Bani): string {
  return `lei${step / 100}`;
}

type Keyed = Pick<
  Invoice,
  'series' | 'number' | 'fullNumber' | 'issueDate' | 'buyer' | 'grossTotal'
>;

export function keysOf(invoice: Keyed): Pick<Invoice, 'id' | 'searchKeys' | 'reaches'> {
  const { series, number, fullNumber, issueDate, buyer, grossTotal } = invoice;
  const spellings = [fullNumber, fullNumber.replace(' ', ''), `${number}`, `${series}${number}`];
  return {
    id: `${dayKey(issueDate)}-${String(MAX_NUMBER - number).padStart(9, '0')}-${series}`,
    searchKeys: searchKeysOf(buyer.name, ...spellings),
    reaches: Object.fromEntries(AMOUNT_STEPS.map(step => [stepKey(step), grossTotal >= step])),
  };
}
