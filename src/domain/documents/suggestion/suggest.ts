import { classify } from './classify';
import { invoiceNumber, tillNumber } from './documentNumber';
import { issueDate, tillDate } from './issueDate';
import { linesOf, squash } from './labels';
import { isIssuedBy, supplierCode, supplierName } from './parties';
import { invoiceTotals, tillTotals } from './totals';
import type { OwnCompany, SuggestedPurchase, Suggestion, Transcript } from './types';

/** Takes one or more readings of the same document, the one to trust most first. */
export function suggest(transcripts: Transcript[], company: OwnCompany): Suggestion {
  const suggestion = { ...classify(transcripts.map(({ text }) => text)), purchase: null };
  if (suggestion.type === 'tillReceipt') {
    return {
      ...suggestion,
      purchase: merge(transcripts.map(one => readTillReceipt(one, company))),
    };
  }
  if (suggestion.type !== 'purchaseInvoice') {
    return suggestion;
  }
  if (isIssuedBy(company, linesOf(transcripts[0].text))) {
    return { ...suggestion, type: 'salesInvoice' };
  }
  const readings = transcripts.map(one => readInvoice(one, company));
  const purchase = merge(readings);
  return {
    ...suggestion,
    purchase: transcripts[0].source === 'file' ? purchase : withoutDisputed(purchase, readings),
  };
}

function readInvoice({ text, source }: Transcript, company: OwnCompany): SuggestedPurchase {
  const lines = linesOf(text);
  return {
    ...supplierOnly(lines, company),
    number: invoiceNumber(lines),
    date: issueDate(lines),
    ...invoiceTotals(lines, source === 'file'),
  };
}

function readTillReceipt({ text, source }: Transcript, company: OwnCompany): SuggestedPurchase {
  // A till prints one column, whose wide spaces only look like the gaps between cells.
  const lines = linesOf(text.replaceAll('\t', ' '));
  const supplier = supplierOnly(lines, company);
  // The prose engine misreads a till's digits alike wherever they repeat, which would pass for proof.
  if (source === 'prose') {
    return supplier;
  }
  return {
    ...supplier,
    number: tillNumber(lines),
    date: tillDate(lines),
    ...tillTotals(lines, source === 'file'),
  };
}

function supplierOnly(lines: string[], company: OwnCompany): SuggestedPurchase {
  return {
    supplierName: supplierName(lines, company),
    fiscalCode: supplierCode(lines, company),
    number: null,
    date: null,
    vat: null,
    gross: null,
  };
}

function merge(readings: SuggestedPurchase[]): SuggestedPurchase {
  const firstWith = (field: keyof SuggestedPurchase): SuggestedPurchase | undefined =>
    readings.find(reading => reading[field] !== null);
  const { gross = null } = firstWith('gross') ?? {};
  const names = readings.flatMap(reading => reading.supplierName ?? []);
  return {
    // The reading that is best at figures loses spaces and diacritics, which a later one has.
    supplierName:
      names
        .filter(name => squash(name) === squash(names[0]))
        .sort(bySpelling)
        .at(0) ?? null,
    fiscalCode: firstWith('fiscalCode')?.fiscalCode ?? null,
    number: firstWith('number')?.number ?? null,
    date: firstWith('date')?.date ?? null,
    vat: readings.find(reading => reading.gross === gross && reading.vat !== null)?.vat ?? null,
    gross,
  };
}

/** No arithmetic checks a date or a number, so engines that differ on one leave it doubtful. */
function withoutDisputed(
  purchase: SuggestedPurchase,
  readings: SuggestedPurchase[],
): SuggestedPurchase {
  const agreed = (field: 'date' | 'number'): string | null => {
    const digits = new Set(readings.flatMap(reading => reading[field]?.replace(/\D/g, '') ?? []));
    return digits.size === 1 ? purchase[field] : null;
  };
  return { ...purchase, date: agreed('date'), number: agreed('number') };
}

/** The name with the most spaces and diacritics comes first. */
function bySpelling(a: string, b: string): number {
  return b.normalize('NFD').length - a.normalize('NFD').length;
}
