import { type CollectionReference, FieldValue } from 'firebase-admin/firestore';
import { type StatementLine, statementLineOf } from '../../../src/domain/customers/statement';
import type { Posting } from '../../../src/domain/ledger/posting';
import { companyCollection } from '../core/firestore';
import type { Change } from '../core/once';
import { customersOf } from './records';

export function statementLinesOf(companyId: string): CollectionReference<StatementLine> {
  return companyCollection(companyId, 'statementLines');
}

/** Part of posting, so that a customer's statement and balance move together with the books. */
export function addToStatements({ tx, company, now }: Change, postings: Posting[]): void {
  for (const line of postings.flatMap(posting => statementLineOf(posting, now) ?? [])) {
    tx.create(statementLinesOf(company.id).doc(line.id), line);
    tx.update(customersOf(company.id).doc(line.customerId), {
      balance: FieldValue.increment(line.amount),
    });
  }
}
