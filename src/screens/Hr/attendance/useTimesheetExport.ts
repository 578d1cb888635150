import { useTranslation } from 'react-i18next';
import { call } from '../../../api/call';
import { useToast } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { useFirebase } from '../../../context/ServicesContext';
import { formatMonth } from '../../../domain/dates/format';
import { GRID_PAGES_PER_TIMESHEET, TIMESHEET_SIZE } from '../../../domain/hr/timesheet';
import { timesheetPage } from '../../../domain/hr/timesheetPage';
import { useLanguage } from '../../../hooks/useLanguage';
import { type Paper, usePrint } from '../../../hooks/usePrint';
import type { GridProps } from './Grid';
import type { MonthAction } from './useMonthActions';

/** Prints the month; for a large company, the part of it that holds the page on screen. */
export function useTimesheetExport({ week: { month }, page, marks }: GridProps): MonthAction {
  const { t } = useTranslation();
  const firebase = useFirebase();
  const company = useCompany();
  const toast = useToast();
  const print = usePrint();
  const title = t('hr.attendance.title', { month: formatMonth(month, useLanguage()) });
  const part = Math.floor((page.starts.length - 1) / GRID_PAGES_PER_TIMESHEET);

  async function makePaper(): Promise<Paper> {
    await marks.getState().flush();
    const after = page.starts[part * GRID_PAGES_PER_TIMESHEET];
    const sheet = await call(firebase, 'hr', 'timesheet', { companyId: company.id, month, after });
    if (sheet.continues) {
      toast.info(t('hr.attendance.partial', { last: (part + 1) * TIMESHEET_SIZE }));
    }
    return {
      title: sheet.continues || part > 0 ? `${title} (${part + 1})` : title,
      html: timesheetPage(company, sheet),
      landscape: true,
    };
  }

  return {
    icon: 'file-pdf-box',
    label: t('hr.attendance.export'),
    busy: print.busy,
    onPress: () => print.run(makePaper),
  };
}
