import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Page, Segments } from '../../../components';
import { monthOf } from '../../../domain/dates/months';
import { EMPLOYED_STATUSES, type EmployedStatus } from '../../../domain/hr/employee';
import { periodAround, type PeriodKind } from '../../../domain/reports/periods';
import { useFetched } from '../../../hooks/useFetched';
import { useToday } from '../../../hooks/useToday';
import { periodOptions } from '../../Reports/periodOptions';
import { PeriodStepper } from '../../Reports/PeriodStepper';
import { StatusChips } from '../StatusChips';
import { ReportFigures } from './ReportFigures';

export function ReportView(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [kind, setKind] = useState<PeriodKind>('month');
  const [month, setMonth] = useState(monthOf(today));
  const [status, setStatus] = useState<EmployedStatus | null>(null);
  // Never saved: in a company of one, the salary cost is somebody's pay.
  const live = useFetched('hr', 'report', { kind, month, status }, { saved: false });

  return (
    <Page gap="sm">
      <Segments options={periodOptions(t)} value={kind} onChange={setKind} />
      <PeriodStepper period={periodAround(month, kind)} onChange={({ first }) => setMonth(first)} />
      <StatusChips statuses={EMPLOYED_STATUSES} value={status} onChange={setStatus} />
      <Loaded live={live}>{report => <ReportFigures report={report} />}</Loaded>
    </Page>
  );
}
