import { AppError } from '../../../src/domain/errors/AppError';
import { mentionOf } from '../../../src/domain/invoices/invoice';
import type { Handler } from '../core/context';
import { once } from '../core/once';
import { readInvoice, updateInvoice } from './records';

export const markSent: Handler<'invoices', 'markSent'> = (input, context) =>
  once(input, context, async change => {
    const invoice = await readInvoice(change, input.invoiceId);
    if (invoice.status === 'cancelled') {
      throw new AppError('invoices.cancelled');
    }
    updateInvoice(change, invoice, { ...invoice, sentAt: invoice.sentAt ?? change.now });
    return mentionOf(invoice);
  });
