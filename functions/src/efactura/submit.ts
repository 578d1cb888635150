import { goesToEfactura } from '../../../src/domain/efactura/submission';
import { AppError } from '../../../src/domain/errors/AppError';
import { type Invoice, mentionOf } from '../../../src/domain/invoices/invoice';
import type { Handler } from '../core/context';
import { found } from '../core/firestore';
import { once } from '../core/once';
import { invoicesOf, readInvoice, updateInvoice } from '../invoices/records';
import { writeInvoice } from './ubl/writeInvoice';

function refuseUnlessForEfactura(invoice: Invoice): void {
  if (!goesToEfactura(invoice)) {
    throw new AppError('efactura.notForEfactura', { number: invoice.fullNumber });
  }
}

export const xml: Handler<'efactura', 'xml'> = async ({ invoiceId }, { company }) => {
  const invoice = found(await invoicesOf(company.id).doc(invoiceId).get());
  refuseUnlessForEfactura(invoice);
  const { name, bytes } = writeInvoice(invoice);
  return { name, base64: bytes.toString('base64') };
};

export const markSubmitted: Handler<'efactura', 'markSubmitted'> = (input, context) =>
  once(input, context, async change => {
    const invoices = await Promise.all(input.invoiceIds.map(id => readInvoice(change, id)));
    for (const invoice of invoices) {
      refuseUnlessForEfactura(invoice);
      const submittedAt = invoice.submittedAt ?? change.now;
      updateInvoice(change, invoice, { ...invoice, submittedAt });
    }
    return invoices.length === 1
      ? mentionOf(invoices[0])
      : { subject: null, label: invoices.map(invoice => invoice.fullNumber).join(', ') };
  });

/** For a mark made by mistake, and for an upload that the agency went on to reject. */
export const unmarkSubmitted: Handler<'efactura', 'unmarkSubmitted'> = (input, context) =>
  once(input, context, async change => {
    const invoice = await readInvoice(change, input.invoiceId);
    updateInvoice(change, invoice, { ...invoice, submittedAt: null });
    return mentionOf(invoice);
  });
