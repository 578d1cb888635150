import { refuseIfFuture } from '../../../src/domain/dates/refuseIfFuture';
import { compose } from '../../../src/domain/invoices/compose';
import type { InvoiceContent } from '../../../src/domain/invoices/content';
import type { Invoice } from '../../../src/domain/invoices/invoice';
import { invoicePosting } from '../../../src/domain/invoices/postings';
import { readSeries } from '../companies/series';
import type { Handler } from '../core/context';
import { found } from '../core/firestore';
import { type Change, once } from '../core/once';
import { customersOf } from '../customers/records';
import { post } from '../ledger/post';
import { refuseIssuedDraft, retireDraft } from './drafts';
import { rememberItems } from './items';
import { issuedOutcome, issueNext } from './numbering';
import { announceAbout } from './records';

/** Numbers an invoice or a proforma, with both parties as they are now, and books a fiscal one. */
export async function issueContent(
  change: Change,
  content: InvoiceContent,
  convertedFromId: string | null,
): Promise<Invoice> {
  const { tx, company } = change;
  const [customer, series] = await Promise.all([
    tx.get(customersOf(company.id).doc(content.customerId)).then(found),
    readSeries(change, content.series, content.type),
  ]);
  const invoice = issueNext(change, series, {
    ...compose(content, company, customer),
    convertedFromId,
  });
  if (invoice.type === 'fiscal') {
    post(change, invoicePosting(invoice));
  }
  announceAbout(change, invoice, invoice.type === 'fiscal' ? 'invoiceIssued' : 'proformaIssued');
  return invoice;
}

export const issue: Handler<'invoices', 'issue'> = (input, context) =>
  once(input, context, async change => {
    refuseIfFuture(input.issueDate, context.today);
    if (input.draftId) {
      await refuseIssuedDraft(change, input.draftId);
    }
    const invoice = await issueContent(change, input, null);
    rememberItems(change, invoice);
    if (input.draftId) {
      retireDraft(change, input.draftId, invoice);
    }
    return issuedOutcome(invoice);
  });
