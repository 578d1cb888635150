import { recordsOf } from '../../functions/src/core/firestore';
import { invoicesOf } from '../../functions/src/invoices/records';
import { addDays, type Day } from '../../src/domain/dates/days';
import type { Invoice } from '../../src/domain/invoices/invoice';
import { shareOf } from '../../src/domain/money/bani';
import type { Actor } from '../actors';
import { receiveAs } from '../payments';
import type { Demo } from './cast';
import { seededDice } from './invented';

const LARGEST_IN_CASH = 200_000;

/** Most customers pay within the term. Two are late, and one has paid half. */
async function collect(owner: Actor, today: Day): Promise<void> {
  const dice = seededDice(7);
  const newestFirst = recordsOf(
    await invoicesOf(owner.companyId).where('isOpen', '==', true).get(),
  );
  const dueBefore = (day: Day): Invoice | undefined =>
    newestFirst.find(({ dueDate }) => dueDate < day);
  const late = [dueBefore(addDays(today, -8)), dueBefore(addDays(today, -40))];
  const halfPaid = newestFirst.filter(({ dueDate }) => dueDate >= today).pop();

  for (const invoice of newestFirst.filter(each => !late.includes(each)).reverse()) {
    const isHalfPaid = invoice === halfPaid;
    const date = isHalfPaid ? today : addDays(invoice.issueDate, dice.between(4, 14));
    const amount = shareOf(invoice.balance, 1, isHalfPaid ? 2 : 1);
    if (date <= today) {
      const method = amount <= LARGEST_IN_CASH ? 'cash' : 'bank';
      await receiveAs(owner.on(date), invoice.id, { amount, date, method });
    }
  }
}

export async function addReceipts({ workshop, shop, studio, today }: Demo): Promise<void> {
  await Promise.all([workshop, shop, studio].map(({ owner }) => collect(owner, today)));
}
