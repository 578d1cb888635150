import { formatNumber } from '../../../src/domain/companies/series';
import { refuseIfFuture } from '../../../src/domain/dates/refuseIfFuture';
import { AppError } from '../../../src/domain/errors/AppError';
import { newId } from '../../../src/domain/identifiers/ids';
import { composeOpening, numbered } from '../../../src/domain/invoices/compose';
import type { Opening } from '../../../src/domain/invoices/opening';
import { invoicePosting } from '../../../src/domain/invoices/postings';
import { seriesOf } from '../companies/series';
import type { Handler } from '../core/context';
import { type Change, once } from '../core/once';
import { readCustomer } from '../customers/records';
import { post } from '../ledger/post';
import { issuedOutcome, readHoldersOf } from './numbering';
import { createInvoice } from './records';

async function refuseTakenNumber(change: Change, opening: Opening): Promise<void> {
  if ((await readHoldersOf(change, opening)).length > 0) {
    throw new AppError('invoices.duplicateNumber', { number: formatNumber(opening) });
  }
  const series = (await change.tx.get(seriesOf(change.company.id).doc(opening.series))).data();
  if (series && opening.number >= series.nextNumber) {
    throw new AppError('invoices.numberAhead', { series: series.id, next: series.nextNumber });
  }
}

export const addOpening: Handler<'invoices', 'addOpening'> = (input, context) =>
  once(input, context, async change => {
    const { company, userId, now } = change;
    refuseIfFuture(input.issueDate, context.today);
    await refuseTakenNumber(change, input);
    const customer = await readCustomer(change, input.customerId);

    const entered = numbered(composeOpening(input, company, customer), {
      number: input.number,
      issuedBy: userId,
      issuedAt: now,
    });
    // One that was mistyped is cancelled and entered again, under the same number and date.
    const invoice = { ...entered, id: `${entered.id}-${newId()}` };
    createInvoice(change, invoice);
    post(change, invoicePosting(invoice));
    return issuedOutcome(invoice);
  });
