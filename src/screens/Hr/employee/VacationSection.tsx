import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, ProgressBar, Row, Section, Stat } from '../../../components';
import type { EmployeeWithFile } from '../../../domain/hr/employee';
import { vacationBalance } from '../../../domain/hr/vacation';
import { useToday } from '../../../hooks/useToday';

export function VacationSection(records: EmployeeWithFile): ReactElement {
  const { t } = useTranslation();
  const { year, carried, earned, taken, planned, left } = vacationBalance(records, useToday());
  const label = t(left < 0 ? 'hr.employee.vacationAhead' : 'hr.employee.vacationLeft');
  return (
    <Section title={t('hr.employee.vacation', { year })}>
      <Card gap="md">
        <DetailRow strong label={label} value={t('hr.days', { count: Math.abs(left) })} />
        <ProgressBar label={label} fraction={left > 0 ? left / (carried + earned) : 0} />
        <Row align="start">
          <Stat label={t('hr.employee.vacationEarned')} value={earned} />
          <Stat label={t('hr.employee.vacationCarried')} value={carried} />
          <Stat label={t('hr.employee.vacationTaken')} value={taken} />
          <Stat label={t('hr.employee.vacationPlanned')} value={planned} />
        </Row>
      </Card>
    </Section>
  );
}
