import { isDeepStrictEqual } from 'node:util';
import type { CollectionReference, Query } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Claimed } from '../../../src/domain/statements/matching/openEntries';
import {
  type BankPage,
  type BankRow,
  type BankStatement,
  pageIdOf,
  periodOf,
  recounted,
  type RowState,
  statesOf,
} from '../../../src/domain/statements/statement';
import type { RecordRef } from '../../../src/domain/records/RecordRef';
import { companyCollection, found } from '../core/firestore';
import type { Change } from '../core/once';

export function statementsOf(companyId: string): CollectionReference<BankStatement> {
  return companyCollection(companyId, 'bankStatements');
}

export function bankPagesOf(companyId: string): CollectionReference<BankPage> {
  return companyCollection(companyId, 'bankPages');
}

export function claimsOf(companyId: string): CollectionReference<Claimed> {
  return companyCollection(companyId, 'bankClaims');
}

/** In order, the statement's pages that have a row in one of those states. */
export function pagesWith(
  companyId: string,
  statementId: string,
  states: readonly RowState[],
): Query<BankPage> {
  return bankPagesOf(companyId)
    .where('statementId', '==', statementId)
    .where('states', 'array-contains-any', states);
}

export async function readStatement({ tx, company }: Change, id: string): Promise<BankStatement> {
  return found(await tx.get(statementsOf(company.id).doc(id)));
}

export async function readRow(
  { tx, company }: Change,
  { statementId, rowIndex }: { statementId: string; rowIndex: number },
): Promise<{ page: BankPage; row: BankRow }> {
  const page = found(await tx.get(bankPagesOf(company.id).doc(pageIdOf(statementId, rowIndex))));
  const row = page.rows.find(({ index }) => index === rowIndex);
  if (!row) {
    throw new AppError('common.notFound');
  }
  return { page, row };
}

/** Stores the pages that the rows change. Returns the statement with its new counts, unsaved. */
export function replaceRows(
  { tx, company }: Change,
  statement: BankStatement,
  pages: BankPage[],
  newRows: BankRow[],
): BankStatement {
  const byIndex = new Map(newRows.map(row => [row.index, row]));
  let counted = statement;
  for (const page of pages) {
    const rows = page.rows.map(row => byIndex.get(row.index) ?? row);
    if (!isDeepStrictEqual(rows, page.rows)) {
      tx.update(bankPagesOf(company.id).doc(page.id), { rows, states: statesOf(rows) });
      counted = recounted(counted, page.rows, rows);
    }
  }
  return counted;
}

export function saveStatement({ tx, company }: Change, statement: BankStatement): void {
  tx.set(statementsOf(company.id).doc(statement.id), statement);
}

export function aboutStatement(statement: Pick<BankStatement, 'id' | 'from' | 'to'>): {
  subject: RecordRef;
  label: string;
} {
  return { subject: { type: 'statement', id: statement.id }, label: periodOf(statement) };
}
