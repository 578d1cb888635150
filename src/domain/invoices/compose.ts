import type { Company } from '../companies/company';
import { formatNumber } from '../companies/series';
import { addDays, type Day, daysBetween } from '../dates/days';
import { refuseVatDrift } from '../efactura/vatDrift';
import { AppError } from '../errors/AppError';
import { parseOrRefuse } from '../errors/validation';
import { MAX_BANI } from '../money/bani';
import { isCompleteAddress } from '../parties/address';
import { type Party, partyOf } from '../parties/party';
import { checkZeroVat, contentSchema, hasExemptLine, type InvoiceContent } from './content';
import type { Invoice } from './invoice';
import { keysOf } from './keys';
import type { Opening } from './opening';
import { isClaim, settled } from './state';
import { priceLine, totalOf, type Totals } from './totals';
import { rateAfterMove } from './vat';

type Parties = Pick<Invoice, 'seller' | 'buyer'>;

/** All that an invoice says, short of its number. */
export type Unnumbered = Pick<Invoice, keyof InvoiceContent | keyof Totals | keyof Parties> &
  Partial<Pick<Invoice, 'isOpening' | 'stornoOf' | 'convertedFromId'>>;

function partiesOf(company: Company, customer: Party): Parties {
  const { fiscalCode, shareCapital, bankAccounts } = company;
  return {
    seller: { ...partyOf(company), fiscalCode, shareCapital, bankAccounts },
    buyer: partyOf(customer),
  };
}

/** Prices what the user typed, and refuses an invoice that may not be issued. */
export function compose(content: InvoiceContent, company: Company, customer: Party): Unnumbered {
  const schema = company.vatPayer ? contentSchema.superRefine(checkZeroVat) : contentSchema;
  const checked = parseOrRefuse(schema, content);
  const lines = checked.lines.map(line => priceLine(line, company.vatPayer));
  const invoice = {
    ...checked,
    ...partiesOf(company, customer),
    ...totalOf(lines),
    lines,
    supplyDate: checked.supplyDate === checked.issueDate ? null : checked.supplyDate,
    exemptionGround: hasExemptLine(lines) ? checked.exemptionGround : '',
  };
  if (invoice.grossTotal === 0) {
    throw new AppError('invoices.zeroTotal');
  }
  if (invoice.grossTotal > MAX_BANI) {
    throw new AppError('invoices.totalTooLarge');
  }
  if (invoice.type === 'fiscal') {
    refuseUnfitParties(invoice);
    refuseVatDrift(lines);
  }
  return invoice;
}

function refuseUnfitParties({ seller, buyer, lines }: Unnumbered): void {
  const incomplete = [seller, buyer].find(party => !isCompleteAddress(party.address));
  if (incomplete) {
    throw new AppError('invoices.incompleteAddress', { name: incomplete.name });
  }
  const hasVatId = buyer.vatPayer && buyer.fiscalCode !== null;
  if (!hasVatId && lines.some(line => line.zeroVatReason === 'reverse_charge')) {
    throw new AppError('invoices.reverseChargeBuyer', { name: buyer.name });
  }
}

export function composeOpening(opening: Opening, company: Company, customer: Party): Unnumbered {
  const { customerId, series, issueDate, dueDate, amount } = opening;
  return {
    ...partiesOf(company, customer),
    ...totalOf([{ net: amount, vat: 0 }]),
    type: 'fiscal',
    isOpening: true,
    customerId,
    series,
    issueDate,
    dueDate,
    supplyDate: null,
    lines: [],
    exemptionGround: '',
    notes: '',
  };
}

type Term = Pick<Invoice, 'issueDate' | 'dueDate'>;

/** The same payment term, counted from another day. */
export function movedTo(issueDate: Day, term: Term): Term {
  return { issueDate, dueDate: addDays(issueDate, daysBetween(term.issueDate, term.dueDate)) };
}

/** A proforma as a fiscal invoice of today, with the same payment term. */
export function conversionOf(proforma: Invoice, series: string, today: Day): InvoiceContent {
  const { supplyDate, issueDate } = proforma;
  const lines = proforma.lines.map(line => ({
    ...line,
    vatRate: rateAfterMove(line.vatRate, supplyDate ?? issueDate, supplyDate ?? today),
  }));
  return { ...proforma, ...movedTo(today, proforma), type: 'fiscal', series, lines };
}

export function numbered(
  unnumbered: Unnumbered,
  issue: Pick<Invoice, 'number' | 'issuedBy' | 'issuedAt'>,
): Invoice {
  const fullNumber = formatNumber({ series: unnumbered.series, number: issue.number });
  const paper = { ...unnumbered, ...issue, fullNumber };
  const untouched = { paidTotal: 0, creditedTotal: 0 };
  const invoice: Invoice = {
    isOpening: false,
    stornoOf: null,
    convertedFromId: null,
    ...paper,
    ...keysOf(paper),
    ...untouched,
    convertedToId: null,
    status: 'issued',
    creditedLines: [],
    balance: 0,
    refundDue: 0,
    isOpen: false,
    sentAt: null,
    submittedAt: null,
    verifiedAt: null,
    isReminded: false,
  };
  return isClaim(invoice) ? settled(invoice, untouched) : invoice;
}
