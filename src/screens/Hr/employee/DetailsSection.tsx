import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Section } from '../../../components';
import { formatDay } from '../../../domain/dates/format';
import type { EmployeeWithFile } from '../../../domain/hr/employee';
import { birthDateOf } from '../../../domain/identifiers/cnp';
import { formatIban } from '../../../domain/identifiers/iban';

export function DetailsSection({ employee, file }: EmployeeWithFile): ReactElement {
  const { t } = useTranslation();
  const { hireDate, lastDay } = employee;
  return (
    <>
      <Section title={t('hr.employee.contract')}>
        <Card>
          <DetailRow label={t('hr.fields.contractNumber')} value={file.contractNumber} />
          <DetailRow label={t('hr.fields.hireDate')} value={formatDay(hireDate)} />
          {lastDay !== null && (
            <DetailRow label={t('hr.fields.lastDay')} value={formatDay(lastDay)} />
          )}
        </Card>
      </Section>
      <Section title={t('hr.employee.personal')}>
        <Card>
          <DetailRow label={t('hr.fields.nationalId')} value={file.nationalId} />
          <DetailRow
            label={t('hr.fields.birthDate')}
            value={formatDay(birthDateOf(file.nationalId))}
          />
          <DetailRow label={t('hr.fields.idCard')} value={file.idCard} />
          <DetailRow label={t('hr.fields.address')} value={file.address} />
          <DetailRow label={t('hr.fields.iban')} value={file.iban && formatIban(file.iban)} />
        </Card>
      </Section>
    </>
  );
}
