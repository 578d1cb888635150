import { useTranslation } from 'react-i18next';
import { useCompany } from '../../context/CompanyContext';
import { useLanguage } from '../../hooks/useLanguage';
import { usePrint } from '../../hooks/usePrint';
import { useToday } from '../../hooks/useToday';
import { type ReportContent, reportPaper } from './reportPaper';

export function useReportPdf(): { busy: boolean; run(content: ReportContent): void } {
  const { t } = useTranslation();
  const setting = { t, language: useLanguage(), company: useCompany(), today: useToday() };
  const print = usePrint();
  return { busy: print.busy, run: content => print.run(() => reportPaper(content, setting)) };
}
