import { type Customer, searchTextOf } from '../domain/customers/customer';
import type { StatementLine } from '../domain/customers/statement';
import type { FiscalCode } from '../domain/identifiers/fiscalCode';
import { companyPath } from './companies';
import { type ListSource, matching, type RecordSource } from './sources';

export function customerSource(companyId: string, id: string): RecordSource<Customer> {
  return { path: companyPath(companyId, 'customers', id), saved: true };
}

export function customersSource(companyId: string, archived: boolean): ListSource<Customer> {
  return {
    path: companyPath(companyId, 'customers'),
    where: [['archived', '==', archived]],
    orderBy: [['sortName', 'asc']],
    // The saved first page is what a draft written offline can choose from.
    pageSize: 100,
    saved: true,
  };
}

export function customerSearchSource(
  companyId: string,
  archived: boolean,
  typed: string,
): ListSource<Customer> {
  return {
    path: companyPath(companyId, 'customers'),
    where: [['archived', '==', archived], ...matching(searchTextOf(typed))],
    saved: false,
  };
}

export function customerWithCodeSource(companyId: string, code: FiscalCode): ListSource<Customer> {
  return {
    path: companyPath(companyId, 'customers'),
    where: [['fiscalCode', '==', code]],
    saved: false,
  };
}

export function statementLinesSource(
  companyId: string,
  customerId: string,
): ListSource<StatementLine> {
  return {
    path: companyPath(companyId, 'statementLines'),
    where: [['customerId', '==', customerId]],
    orderBy: [
      ['date', 'desc'],
      ['createdAt', 'desc'],
    ],
    saved: true,
  };
}
