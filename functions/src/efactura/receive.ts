import { type CompanyDocument, MAX_NAME_LENGTH } from '../../../src/domain/documents/document';
import type { Suggestion } from '../../../src/domain/documents/suggestion/types';
import type { Arrival } from '../../../src/domain/efactura/calls';
import {
  formatIn,
  paperOf,
  type ReceivedInvoice,
  type ReceivedSummary,
  refuseUnlessAddressedTo,
} from '../../../src/domain/efactura/received';
import { LEI } from '../../../src/domain/money/bani';
import { dotted } from '../../../src/domain/text/dotted';
import { findBookedPaper, savePurchase } from '../books/purchases';
import type { Handler } from '../core/context';
import { recordsOf } from '../core/firestore';
import { type Change, once } from '../core/once';
import { addReadyDocument } from '../documents/addReadyDocument';
import { readFile } from '../documents/media/readFile';
import { documentsOf, saveDocument } from '../documents/records';
import { announce } from '../feed/announce';
import { bytesOf } from '../files/bytes';
import { isZip } from '../files/zip';
import { readReceived } from './readReceived';

/** The file is kept as it came, since the agency's ZIP also holds its signature. */
export const receive: Handler<'efactura', 'receive'> = async (input, context) => {
  const bytes = bytesOf(input.file);
  const invoice = readReceived(bytes);
  const { summary } = invoice;
  refuseUnlessAddressedTo(context.company.fiscalCode, invoice);
  const earlier = await findEarlier(context.company.id, summary);
  if (earlier) {
    return { outcome: 'duplicate', documentId: earlier.id, name: earlier.name };
  }

  const document = await addReadyDocument(context, {
    name: dotted(summary.supplier.name, summary.number).slice(0, MAX_NAME_LENGTH),
    bytes,
    mime: isZip(bytes) ? 'application/zip' : 'application/xml',
    text: searchableText(invoice),
    suggestion: suggestionFor(summary),
  });
  return once(input, context, async change => {
    const outcome = await joinBookedPurchase(change, document, summary);
    const about = { subject: { type: 'document', id: document.id }, label: document.name } as const;
    announce(change, { name: 'documentUploaded', ...about, amount: null });
    return { ...about, reply: { outcome, documentId: document.id, name: document.name } };
  });
};

export const read: Handler<'efactura', 'read'> = async ({ fileId }, { company }) =>
  readReceived((await readFile(company.id, fileId)).bytes);

/** One invoice can come in different bytes: from its supplier, and zipped by the agency. */
async function findEarlier(
  companyId: string,
  { supplier, number, date, gross }: ReceivedSummary,
): Promise<CompanyDocument | undefined> {
  const alike = documentsOf(companyId)
    .where('suggestion.efactura.number', '==', number)
    .where('suggestion.efactura.date', '==', date);
  return recordsOf(await alike.get()).find(({ suggestion }) => {
    const other = suggestion?.efactura;
    return other?.supplier.taxId === supplier.taxId && other.gross === gross;
  });
}

function suggestionFor(summary: ReceivedSummary): Suggestion {
  const { currency, vat, gross } = summary;
  return {
    category: 'accounting',
    type: 'purchaseInvoice',
    sure: true,
    purchase: currency === LEI ? { ...paperOf(summary), vat, gross } : null,
    efactura: summary,
  };
}

function searchableText({ summary, lines, ibans, notes }: ReceivedInvoice): string {
  const { supplier, number, currency, gross } = summary;
  return [
    dotted('e-Factura', number, formatIn(currency, gross)),
    dotted(supplier.name, supplier.taxId, supplier.address),
    ...lines.map(line => dotted(line.name, line.description)),
    ...notes,
    ...ibans,
  ].join('\n');
}

/** A purchase that was booked from the paper has nothing left to confirm, and gains the file. */
async function joinBookedPurchase(
  change: Change,
  document: CompanyDocument,
  summary: ReceivedSummary,
): Promise<Arrival['outcome']> {
  const purchase = await findBookedPaper(change, { ...paperOf(summary), isTillReceipt: false });
  // On another date it may be another invoice, from a supplier whose numbers restart.
  if (purchase?.date !== summary.date) {
    return 'added';
  }
  saveDocument(change.tx, change.company.id, { ...document, confirmed: true });
  savePurchase(change, { ...purchase, documentId: purchase.documentId ?? document.id });
  return 'booked';
}
