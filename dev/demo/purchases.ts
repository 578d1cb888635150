import { bookPayment } from '../../functions/src/books/payPurchase';
import { bookPurchase } from '../../functions/src/books/recordPurchase';
import type { Change } from '../../functions/src/core/once';
import { vatRatesOn } from '../../src/domain/books/amounts';
import { purchaseSchema } from '../../src/domain/books/purchaseSchemas';
import { addDays, type Day } from '../../src/domain/dates/days';
import { firstDayOf, type Month } from '../../src/domain/dates/months';
import { type Bani, shareOf } from '../../src/domain/money/bani';
import { inventedFiscalCode } from './invented';
import type { Supplier } from './suppliers';

/** Books the supplier's invoice for that month, and pays it if it has fallen due. */
export function buyFrom(
  supplier: Supplier,
  changeOn: (day: Day) => Change,
  { month, sales, today }: { month: Month; sales: Bani; today: Day },
): void {
  const { price, termDays } = supplier;
  const date = addDays(firstDayOf(month), supplier.dayOfMonth - 1);
  const net = 'lei' in price ? price.lei * 100 : shareOf(sales, price.percent, 100);
  if (date > today || net <= 0) {
    return;
  }
  const [standardRate, reducedRate] = vatRatesOn(date);
  const vat = shareOf(net, supplier.isFood ? reducedRate : standardRate, 100);
  const dueDate = termDays ? addDays(date, termDays) : null;
  const details = purchaseSchema.parse({
    kind: 'expense',
    supplierName: supplier.name,
    fiscalCode: inventedFiscalCode(supplier.serial),
    isTillReceipt: false,
    number: `${supplier.series} ${month.slice(2).replace('-', '')}`,
    description: supplier.sells,
    date,
    dueDate,
    gross: net + vat,
    vat,
    deductiblePercent: 100,
    paidFrom: dueDate ? null : 'bank',
    ...supplier.details,
  });
  const purchase = bookPurchase(changeOn(date), details, null);
  if (dueDate && dueDate <= today) {
    bookPayment(changeOn(dueDate), purchase, { date: dueDate, amount: net + vat, account: 'bank' });
  }
}
