import { fold } from '../text/fold';
import type { PurchaseDetails } from './purchaseSchemas';

export type Paper = Pick<PurchaseDetails, 'fiscalCode' | 'number' | 'date' | 'isTillReceipt'>;

const CAPTIONS = ['factura', 'seria', 'serie', 'nr', 'no', 'numar', 'numarul'];

function withoutPadding(text: string): string {
  return text.replace(/(^|\D)0+(?=\d)/g, '$1');
}

/**
 * Spellings of one number share a key. There are two, since `2026-0012` is written both as
 * `20260012` and as `2026/12`. A paper with no fiscal code or no number has none.
 */
export function paperKeysOf({ fiscalCode, number }: Paper): string[] {
  const runs = (fold(number).match(/[a-z]+|\d+/g) ?? []).filter(run => !CAPTIONS.includes(run));
  if (fiscalCode === null || runs.length === 0) {
    return [];
  }
  return ['', '-'].map(joint => `${fiscalCode}:${withoutPadding(runs.join(joint))}`);
}

export function isSamePaper(one: Paper, other: Paper): boolean {
  // A till counts its receipts from 1 each day.
  if ((one.isTillReceipt || other.isTillReceipt) && one.date !== other.date) {
    return false;
  }
  return paperKeysOf(one).some(key => paperKeysOf(other).includes(key));
}
