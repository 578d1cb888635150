import type { LedgerEntry } from '../domain/ledger/posting';
import type { MonthlyTotals } from '../domain/ledger/totals';
import { KINDS_THAT_SHOW_PAY } from '../domain/payroll/dues';
import type { ReportLayout } from '../domain/reports/layout';
import { accountsOf, type Metric } from '../domain/reports/metrics';
import { dayRangeOf, type Period } from '../domain/reports/periods';
import { companyPath } from './companies';
import type { ListSource, RecordSource } from './sources';

export function totalsSource(companyId: string): RecordSource<{ months: MonthlyTotals }> {
  return { path: companyPath(companyId, 'reports', 'totals'), saved: true };
}

export function layoutSource(companyId: string): RecordSource<ReportLayout> {
  return { path: companyPath(companyId, 'reports', 'layout'), saved: true };
}

export function entriesSource(
  companyId: string,
  metric: Metric,
  period: Period,
): ListSource<LedgerEntry> {
  const { from, to } = dayRangeOf(period);
  return {
    path: companyPath(companyId, 'ledger'),
    where: [
      ['account', 'in', accountsOf(metric)],
      ['date', '>=', from],
      ['date', '<=', to],
    ],
    orderBy: [
      ['date', 'desc'],
      ['createdAt', 'desc'],
    ],
    saved: true,
    unsavedKinds: KINDS_THAT_SHOW_PAY,
  };
}
