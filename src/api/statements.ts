import type { BankPage, BankStatement, RowState } from '../domain/statements/statement';
import { companyPath } from './companies';
import type { ListSource, RecordSource } from './sources';

export function bankStatementSource(companyId: string, id: string): RecordSource<BankStatement> {
  return { path: companyPath(companyId, 'bankStatements', id), saved: true };
}

/** Latest first, which is the order of their ids. */
export function bankStatementsSource(companyId: string): ListSource<BankStatement> {
  return { path: companyPath(companyId, 'bankStatements'), saved: true };
}

export function waitingStatementsSource(companyId: string): ListSource<BankStatement> {
  return { ...bankStatementsSource(companyId), where: [['isWaiting', '==', true]], pageSize: 2 };
}

/** The phone keeps no copy, since a statement's rows show what each employee is paid. */
export function bankPagesSource(
  companyId: string,
  statementId: string,
  states: readonly RowState[],
): ListSource<BankPage> {
  return {
    path: companyPath(companyId, 'bankPages'),
    where: [
      ['statementId', '==', statementId],
      ['states', 'array-contains-any', states],
    ],
    pageSize: 2,
    saved: false,
  };
}
