import Big from 'big.js';
import { z } from 'zod';
import type { PurchaseDetails } from '../books/purchaseSchemas';
import type { RatePart } from '../books/rates';
import type { Day } from '../dates/days';
import { AppError } from '../errors/AppError';
import { message, readWith } from '../errors/validation';
import { type FiscalCode, isValidFiscalCode } from '../identifiers/fiscalCode';
import { totalOf } from '../invoices/totals';
import { VAT_RATES } from '../invoices/vat';
import { type Bani, formatAmount, formatLei, LEI, roundToBani, sumOf } from '../money/bani';
import { type Decimal, parseDecimal } from '../money/decimals';
import { dotted } from '../text/dotted';

export interface NamedParty {
  name: string;
  /** A Romanian code's digits, or a foreign VAT id with its country. Empty when there is none. */
  taxId: string;
  address: string;
}

export interface RateTotal {
  /** Zero for whatever carries no VAT. */
  percent: number;
  net: Bani;
  vat: Bani;
}

/** What its document keeps of an e-Factura. Amounts are hundredths of `currency`. */
export interface ReceivedSummary {
  supplier: NamedParty;
  number: string;
  date: Day;
  dueDate: Day | null;
  currency: string;
  /** Negative on a credit note, as all its amounts are. */
  net: Bani;
  vat: Bani;
  gross: Bani;
  rates: RateTotal[];
  /** These two are null unless an invoice in another currency states them. */
  vatInLei: Bani | null;
  exchangeRate: Decimal | null;
}

export interface ReceivedLine {
  name: string;
  description: string;
  /** Null on a discount or a charge on the whole invoice. */
  qty: Decimal | null;
  unitCode: string;
  percent: number;
  net: Bani;
}

export interface ReceivedInvoice {
  summary: ReceivedSummary;
  buyer: NamedParty;
  lines: ReceivedLine[];
  /** The gross, less what the supplier says was paid in advance. */
  payable: Bani;
  ibans: string[];
  notes: string[];
}

export function formatIn(currency: string, amount: Bani): string {
  return currency === LEI ? formatLei(amount) : `${formatAmount(amount)}\u00a0${currency}`;
}

export function refuseUnlessAddressedTo(own: FiscalCode, invoice: ReceivedInvoice): void {
  const { buyer, summary } = invoice;
  if (buyer.taxId !== own) {
    const isOwn = summary.supplier.taxId === own;
    throw new AppError(isOwn ? 'efactura.ownInvoice' : 'efactura.otherBuyer', {
      buyer: dotted(buyer.name, buyer.taxId),
    });
  }
}

type Paper = Pick<PurchaseDetails, 'supplierName' | 'fiscalCode' | 'number' | 'date'>;
type KnownPurchase = Paper & Pick<PurchaseDetails, 'dueDate' | 'vat' | 'gross' | 'rates'>;

/** What tells its purchase from others. The books take only Romanian fiscal codes. */
export function paperOf({ supplier, number, date }: ReceivedSummary): Paper {
  const fiscalCode = isValidFiscalCode(supplier.taxId) ? supplier.taxId : null;
  return { supplierName: supplier.name, fiscalCode, number, date };
}

/** Empty unless it is in lei, and has several Romanian rates that make up its total. */
function ratePartsOf({ currency, rates, gross }: ReceivedSummary): RatePart[] {
  const parts = VAT_RATES.map(rate => {
    const { grossTotal, vatTotal } = totalOf(rates.filter(({ percent }) => percent === rate));
    return { rate, gross: grossTotal, vat: vatTotal };
  }).filter(part => part.gross !== 0);
  const isWhole = sumOf(parts, part => part.gross) === gross;
  return currency === LEI && parts.length > 1 && isWhole ? parts : [];
}

/** The VAT that an invoice states in lei is the one to deduct, whatever the rate gives. */
export function purchaseOf(summary: ReceivedSummary, exchangeRate: Decimal = '1'): KnownPurchase {
  const inLei = (amount: Bani): Bani => roundToBani(new Big(amount).times(exchangeRate));
  const vat = summary.vatInLei ?? inLei(summary.vat);
  const gross = inLei(summary.gross - summary.vat) + vat;
  return { ...paperOf(summary), dueDate: summary.dueDate, vat, gross, rates: ratePartsOf(summary) };
}

export const typedRateSchema = z.object({
  rate: z
    .string()
    .transform(readWith(typed => parseDecimal(typed, 6)))
    .refine(rate => Number(rate) > 0, message('common.notPositive'))
    .refine(rate => Number(rate) < 1000, message('common.tooLarge')),
});
