import { AppError } from '../../../src/domain/errors/AppError';
import { conversionOf } from '../../../src/domain/invoices/compose';
import { awaitsConversion } from '../../../src/domain/invoices/state';
import type { Handler } from '../core/context';
import { once } from '../core/once';
import { issueContent } from './issue';
import { issuedOutcome } from './numbering';
import { readInvoice, updateInvoice } from './records';

/** Whoever comes second is shown the invoice that the first one made. */
export const convert: Handler<'invoices', 'convert'> = (input, context) =>
  once(input, context, async change => {
    const proforma = await readInvoice(change, input.invoiceId);
    if (proforma.convertedToId) {
      return issuedOutcome(await readInvoice(change, proforma.convertedToId));
    }
    if (!awaitsConversion(proforma)) {
      throw new AppError('invoices.notProforma');
    }
    const content = conversionOf(proforma, input.series, context.today);
    const invoice = await issueContent(change, content, proforma.id);
    updateInvoice(change, proforma, {
      ...proforma,
      status: 'converted',
      convertedToId: invoice.id,
    });
    return issuedOutcome(invoice);
  });
