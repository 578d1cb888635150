import { seriesOf } from '../../functions/src/companies/series';
import { found } from '../../functions/src/core/firestore';
import { issueNext } from '../../functions/src/invoices/numbering';
import { post } from '../../functions/src/ledger/post';
import { recordBankPayment } from '../../functions/src/receipts/settle';
import { newId } from '../../src/domain/identifiers/ids';
import type { Unnumbered } from '../../src/domain/invoices/compose';
import { invoicePosting } from '../../src/domain/invoices/postings';
import type { Actor } from '../actors';
import { inBulk } from '../bulk';

/** Issues the sales of one series, oldest first, and collects each on its due date. */
export async function addOldSales(owner: Actor, sales: Unnumbered[]): Promise<void> {
  const series = found(await seriesOf(owner.companyId).doc(sales[0].series).get());
  await inBulk(owner.companyId, changeBy =>
    sales.forEach((sale, index) => {
      const issuing = changeBy(owner.on(sale.issueDate));
      const invoice = issueNext(
        issuing,
        { ...series, nextNumber: series.nextNumber + index },
        sale,
      );
      post(issuing, invoicePosting(invoice));
      const paid = { amount: invoice.balance, date: sale.dueDate, requestId: newId() };
      recordBankPayment(changeBy(owner.on(paid.date)), { invoice, slots: [] }, paid);
    }),
  );
}
