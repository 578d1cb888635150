import { spanOfMonths } from '../../../src/domain/dates/spans';
import { addToReport, emptyReport, periodMonthsOf } from '../../../src/domain/hr/report';
import { totalsOf } from '../../../src/domain/payroll/run';
import { periodAround } from '../../../src/domain/reports/periods';
import type { Handler } from '../core/context';
import { recordsOf } from '../core/firestore';
import { pagesOf } from '../core/pages';
import { closedRunsAmong } from '../payroll/records';
import { employedDuring } from './records';
import { withFiles } from './staff';

export const report: Handler<'hr', 'report'> = async (
  { companyId, kind, month, status },
  { today },
) => {
  let figures = emptyReport(periodAround(month, kind), status, today);
  const charted = spanOfMonths(figures.months[0].month, figures.period.last);
  for await (const page of pagesOf(employedDuring(companyId, charted))) {
    figures = addToReport(figures, await withFiles(companyId, recordsOf(page)));
  }
  // A payroll is not split by status, so a filtered report shows none.
  const months = status ? [] : periodMonthsOf(figures).map(each => each.month);
  const runs = await closedRunsAmong(companyId, months);
  const fullCosts = Object.fromEntries(runs.map(run => [run.month, totalsOf(run).cost]));
  return { ...figures, fullCosts };
};
