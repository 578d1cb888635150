import { addMonths } from '../../../src/domain/dates/months';
import { spanOfMonths } from '../../../src/domain/hr/employee';
import { addToReport, emptyReport } from '../../../src/domain/hr/report';
import type { Handler } from '../core/context';
import { recordsOf } from '../core/firestore';
import { pagesOf } from '../core/pages';
import { employedDuring } from './collections';
import { withFiles } from './staff';

export const report: Handler<'hr', 'report'> = async (
  { companyId, lastMonth, monthCount, status },
  { today },
) => {
  const firstMonth = addMonths(lastMonth, 1 - monthCount);
  const months = Array.from({ length: monthCount }, (_, index) => addMonths(firstMonth, index));
  let figures = emptyReport(months, status, today);
  for await (const page of pagesOf(
    employedDuring(companyId, spanOfMonths(firstMonth, lastMonth)),
  )) {
    figures = addToReport(figures, await withFiles(companyId, recordsOf(page)));
  }
  return figures;
};
