import type { CompanyIdentity } from '../../domain/companies/company';
import { formatMonth } from '../../domain/dates/format';
import { issuerLineOf } from '../../domain/payroll/papers/heading';
import { payslipsPage } from '../../domain/payroll/papers/payslipsPage';
import { type RunPart, sheetPage } from '../../domain/payroll/papers/sheetPage';
import type { Payslip } from '../../domain/payroll/payslip';
import type { PayrollRun } from '../../domain/payroll/run';
import type { PaperToArchive } from '../../services/archivePaper';

// An id holds the run's revision, so a paper is archived again only if its figures may differ.

export type RunPaper = (company: CompanyIdentity, part: RunPart) => PaperToArchive;

function titleOf(name: string, { run, payslips, offset }: RunPart): string {
  const title = `${name} ${formatMonth(run.month, 'ro')}`;
  const isWhole = payslips.length === run.tally.headcount;
  return isWhole ? title : `${title} (${offset + 1}–${offset + payslips.length})`;
}

export const sheetPaper: RunPaper = (company, part) => ({
  id: `payroll-${part.run.month}-${part.run.revision}-${part.offset}`,
  docType: 'payrollSheet',
  title: titleOf('Stat de plată', part),
  employeeId: null,
  landscape: true,
  html: entry => sheetPage(issuerLineOf(company, entry), part),
});

export const payslipsPaper: RunPaper = (company, part) => ({
  id: `payslips-${part.run.month}-${part.run.revision}-${part.offset}`,
  docType: 'payslip',
  title: titleOf('Fluturași', part),
  employeeId: null,
  html: entry => payslipsPage(issuerLineOf(company, entry), part.payslips),
});

export function payslipPaper(
  company: CompanyIdentity,
  { month, revision }: PayrollRun,
  payslip: Payslip,
): PaperToArchive {
  return {
    id: `payslip-${month}-${revision}-${payslip.employeeId}`,
    docType: 'payslip',
    title: `Fluturaș ${formatMonth(month, 'ro')}`,
    employeeId: payslip.employeeId,
    html: entry => payslipsPage(issuerLineOf(company, entry), [payslip]),
  };
}
