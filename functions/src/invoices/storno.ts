import { debtMovements, invoicePosting } from '../../../src/domain/invoices/postings';
import { composeStorno } from '../../../src/domain/invoices/storno';
import { readSeries } from '../companies/series';
import type { Handler } from '../core/context';
import { once } from '../core/once';
import { post } from '../ledger/post';
import { readSettlement } from '../receipts/records';
import { recordStorno } from '../receipts/settle';
import { issuedOutcome, issueNext } from './numbering';
import { announceAbout } from './records';

export const storno: Handler<'invoices', 'storno'> = (input, context) =>
  once(input, context, async change => {
    const original = await readSettlement(change, input.invoiceId);
    const unnumbered = composeStorno(original.invoice, input, context.today);
    const series = await readSeries(change, unnumbered.series, 'fiscal');

    const invoice = issueNext(change, series, unnumbered);
    const credited = recordStorno(change, original, invoice, input.requestId);
    post(change, invoicePosting(invoice, debtMovements(original.invoice, credited)));
    announceAbout(change, invoice, 'stornoIssued');
    return issuedOutcome(invoice);
  });
