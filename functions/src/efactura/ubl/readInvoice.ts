import type { Element } from '@xmldom/xmldom';
import type {
  RateTotal,
  ReceivedInvoice,
  ReceivedLine,
  ReceivedSummary,
} from '../../../../src/domain/efactura/received';
import { type Bani, LEI } from '../../../../src/domain/money/bani';
import { elementsAt, textAt, textsAt } from '../../files/xml';
import { namespaceOf } from './namespaces';
import { readParty } from './readParty';
import { amountAt, dayAt, decimalAt, optional, shortTextAt, unreadable } from './readValues';

const CREDIT_NOTE_TYPE = '381';
const GROSS = 'LegalMonetaryTotal/TaxInclusiveAmount';

export function isInvoice({ localName, namespaceURI }: Element): boolean {
  return ['Invoice', 'CreditNote'].some(
    name => localName === name && namespaceURI === namespaceOf(name),
  );
}

type AmountReader = (parent: Element, path: string) => Bani;

/** A credit note states what it takes back as positive amounts. Some come as an `Invoice`. */
function amountReaderFor(root: Element): AmountReader {
  const isCreditNote =
    root.localName === 'CreditNote' ||
    (textAt(root, 'InvoiceTypeCode') === CREDIT_NOTE_TYPE && amountAt(root, GROSS) > 0);
  return isCreditNote ? (parent, path) => 0 - amountAt(parent, path) : amountAt;
}

function percentAt(parent: Element, category: string): number {
  return Number(optional(decimalAt, parent, `${category}/Percent`));
}

function requiredAt(parent: Element, path: string): string {
  const text = shortTextAt(parent, path);
  if (text === '') {
    throw unreadable(path, text);
  }
  return text;
}

function taxTotalIn(root: Element, currency: string): Element | undefined {
  return elementsAt(root, 'TaxTotal').find(
    total => elementsAt(total, 'TaxAmount')[0]?.getAttribute('currencyID') === currency,
  );
}

function rateOf(subtotal: Element, signedAt: AmountReader): RateTotal {
  return {
    percent: percentAt(subtotal, 'TaxCategory'),
    net: signedAt(subtotal, 'TaxableAmount'),
    vat: signedAt(subtotal, 'TaxAmount'),
  };
}

function summaryOf(root: Element, signedAt: AmountReader): ReceivedSummary {
  const currency = requiredAt(root, 'DocumentCurrencyCode');
  const isForeign = currency !== LEI;
  const taxTotal = taxTotalIn(root, currency);
  const net = signedAt(root, 'LegalMonetaryTotal/TaxExclusiveAmount');
  const gross = signedAt(root, GROSS);
  return {
    supplier: readParty(root, 'AccountingSupplierParty'),
    number: requiredAt(root, 'ID'),
    date: dayAt(root, 'IssueDate'),
    dueDate: optional(dayAt, root, 'DueDate'),
    currency,
    net,
    vat: optional(signedAt, taxTotal, 'TaxAmount') ?? gross - net,
    gross,
    rates: taxTotal ? elementsAt(taxTotal, 'TaxSubtotal').map(each => rateOf(each, signedAt)) : [],
    vatInLei: isForeign ? optional(signedAt, taxTotalIn(root, LEI), 'TaxAmount') : null,
    exchangeRate: isForeign ? optional(decimalAt, root, 'TaxExchangeRate/CalculationRate') : null,
  };
}

function lineOf(line: Element, signedAt: AmountReader): ReceivedLine {
  const quantity = line.localName === 'CreditNoteLine' ? 'CreditedQuantity' : 'InvoicedQuantity';
  return {
    name: shortTextAt(line, 'Item/Name'),
    description: shortTextAt(line, 'Item/Description'),
    qty: optional(decimalAt, line, quantity),
    unitCode: elementsAt(line, quantity)[0]?.getAttribute('unitCode') ?? '',
    percent: percentAt(line, 'Item/ClassifiedTaxCategory'),
    net: signedAt(line, 'LineExtensionAmount'),
  };
}

/** A discount or a charge on the whole invoice, as one more line. */
function adjustmentOf(adjustment: Element, signedAt: AmountReader): ReceivedLine {
  const isCharge = ['true', '1'].includes(textAt(adjustment, 'ChargeIndicator'));
  const amount = signedAt(adjustment, 'Amount');
  return {
    name: shortTextAt(adjustment, 'AllowanceChargeReason'),
    description: '',
    qty: null,
    unitCode: '',
    percent: percentAt(adjustment, 'TaxCategory'),
    net: isCharge ? amount : 0 - amount,
  };
}

export function readInvoice(root: Element): ReceivedInvoice {
  const signedAt = amountReaderFor(root);
  const summary = summaryOf(root, signedAt);
  const distinctAt = (...paths: string[]): string[] =>
    [...new Set(paths.flatMap(path => textsAt(root, path)))].filter(Boolean);
  return {
    summary,
    buyer: readParty(root, 'AccountingCustomerParty'),
    lines: [
      ...elementsAt(root, `${root.localName}Line`).map(each => lineOf(each, signedAt)),
      ...elementsAt(root, 'AllowanceCharge').map(each => adjustmentOf(each, signedAt)),
    ],
    payable: optional(signedAt, root, 'LegalMonetaryTotal/PayableAmount') ?? summary.gross,
    ibans: distinctAt('PaymentMeans/PayeeFinancialAccount/ID'),
    notes: distinctAt('Note', 'PaymentTerms/Note'),
  };
}
