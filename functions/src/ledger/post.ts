import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
} from 'firebase-admin/firestore';
import { refuseIfLocked } from '../../../src/domain/ledger/lock';
import {
  entriesOf,
  type LedgerEntry,
  type Movements,
  type Posting,
} from '../../../src/domain/ledger/posting';
import { type MonthlyTotals, totalsOf } from '../../../src/domain/ledger/totals';
import { companyCollection } from '../core/firestore';
import type { Change } from '../core/once';
import { addToStatements } from '../customers/statement';

export function ledgerOf(companyId: string): CollectionReference<LedgerEntry> {
  return companyCollection(companyId, 'ledger');
}

export function totalsDocumentOf(companyId: string): DocumentReference<{ months: MonthlyTotals }> {
  return companyCollection<{ months: MonthlyTotals }>(companyId, 'reports').doc('totals');
}

/** The only writer of the books: entries and totals move together, so reports never drift. */
export function post(change: Change, ...postings: Posting[]): void {
  const { tx, company, now } = change;
  postings.forEach(posting => refuseIfLocked(company, posting.date));

  const entries = postings.flatMap(posting => entriesOf(posting, now));
  for (const entry of entries) {
    tx.create(ledgerOf(company.id).doc(entry.id), entry);
  }
  for (const [month, movements] of Object.entries(totalsOf(entries))) {
    tx.set(
      totalsDocumentOf(company.id),
      { months: { [month]: increments(movements) } },
      { merge: true },
    );
  }
  addToStatements(change, postings);
}

function increments(movements: Movements): Record<string, FieldValue> {
  return Object.fromEntries(
    Object.entries(movements).map(([account, amount]) => [account, FieldValue.increment(amount)]),
  );
}
