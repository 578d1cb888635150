import { vatRatesOn } from '../../src/domain/books/amounts';
import { addDays, type Day } from '../../src/domain/dates/days';
import { firstDayOf, type Month } from '../../src/domain/dates/months';
import { type Bani, shareOf } from '../../src/domain/money/bani';
import type { Actor } from '../actors';
import { inventedFiscalCode } from './invented';
import type { Supplier } from './suppliers';

/** Books the supplier's invoice for that month, and pays it if it has fallen due. */
export async function buyFrom(
  supplier: Supplier,
  buyer: Actor,
  { month, sales, today }: { month: Month; sales: Bani; today: Day },
): Promise<void> {
  const { price, termDays } = supplier;
  const date = addDays(firstDayOf(month), supplier.dayOfMonth - 1);
  const net = 'lei' in price ? price.lei * 100 : shareOf(sales, price.percent, 100);
  if (date > today || net <= 0) {
    return;
  }
  const [standardRate, reducedRate] = vatRatesOn(date);
  const vat = shareOf(net, supplier.isFood ? reducedRate : standardRate, 100);
  const dueDate = termDays ? addDays(date, termDays) : null;
  const { id } = await buyer.on(date).call('books', 'recordPurchase', {
    documentId: null,
    purchase: {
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
    },
  });
  if (dueDate && dueDate <= today) {
    await buyer.on(dueDate).call('books', 'payPurchase', {
      purchaseId: id,
      payment: { date: dueDate, amount: net + vat, account: 'bank' },
    });
  }
}
