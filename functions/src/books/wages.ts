import { type DocumentReference, FieldValue } from 'firebase-admin/firestore';
import {
  payrollPosting,
  untouchedWageMonth,
  type WageMonth,
} from '../../../src/domain/books/wages';
import type { Month } from '../../../src/domain/dates/months';
import type { Bani } from '../../../src/domain/money/bani';
import { companyCollection } from '../core/firestore';
import type { Change } from '../core/once';
import { post } from '../ledger/post';

function wageMonthOf({ company }: Change, month: Month): DocumentReference<Partial<WageMonth>> {
  return companyCollection<Partial<WageMonth>>(company.id, 'wageMonths').doc(month);
}

export async function readWageMonth(change: Change, month: Month): Promise<WageMonth> {
  const stored = await change.tx.get(wageMonthOf(change, month));
  return { ...untouchedWageMonth(month), ...stored.data() };
}

export function addWagesPaid(change: Change, { id }: WageMonth, amount: Bani): void {
  change.tx.set(wageMonthOf(change, id), { paid: FieldValue.increment(amount) }, { merge: true });
}

/** Books the employer's cost of a closed payroll or, given null, takes it back. */
export function bookPayrollCost(change: Change, wages: WageMonth, payrollCost: Bani | null): void {
  post(change, payrollPosting(wages, payrollCost));
  change.tx.set(
    wageMonthOf(change, wages.id),
    { payrollCost, revision: wages.revision + 1 },
    { merge: true },
  );
}
