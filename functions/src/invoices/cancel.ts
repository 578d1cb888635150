import { AppError } from '../../../src/domain/errors/AppError';
import { type Invoice, mentionOf } from '../../../src/domain/invoices/invoice';
import { debtMovements, invoicePosting } from '../../../src/domain/invoices/postings';
import { obstacleToCancelling } from '../../../src/domain/invoices/state';
import { reversalOf } from '../../../src/domain/ledger/posting';
import type { Handler } from '../core/context';
import { once } from '../core/once';
import { post } from '../ledger/post';
import { readSettlement } from '../receipts/records';
import { recordStorno } from '../receipts/settle';
import { announceAbout, readInvoice, updateInvoice } from './records';

/** The invoice keeps its number, and leaves the books on the day that it entered them. */
export const cancel: Handler<'invoices', 'cancel'> = (input, context) =>
  once(input, context, async change => {
    const { invoice, slots } = await readSettlement(change, input.invoiceId);
    const obstacle = obstacleToCancelling(invoice, slots, change.company);
    if (obstacle) {
      throw new AppError(obstacle);
    }
    const original = invoice.stornoOf && (await readSettlement(change, invoice.stornoOf.id));
    const proforma =
      invoice.convertedFromId && (await readInvoice(change, invoice.convertedFromId));

    const cancelled: Invoice = { ...invoice, status: 'cancelled', balance: 0, isOpen: false };
    updateInvoice(change, invoice, cancelled);
    if (original) {
      const restored = recordStorno(change, original, cancelled, input.requestId);
      const posting = invoicePosting(invoice, debtMovements(restored, original.invoice));
      post(change, reversalOf(posting, invoice.issueDate));
    } else if (invoice.type === 'fiscal') {
      post(change, reversalOf(invoicePosting(invoice), invoice.issueDate));
    }
    if (proforma) {
      updateInvoice(change, proforma, { ...proforma, status: 'issued', convertedToId: null });
    }
    announceAbout(change, invoice, 'invoiceCancelled');
    return mentionOf(invoice);
  });
