import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, DetailRow, Section } from '../../../components';
import type { PersonnelFile } from '../../../domain/hr/employee';
import { termsOn } from '../../../domain/hr/terms';
import { useToday } from '../../../hooks/useToday';
import { describeTerms } from './describeTerms';

export function TermsSection({ file }: { file: PersonnelFile }): ReactElement {
  const { t } = useTranslation();
  const terms = termsOn(file.terms, useToday());
  return (
    <Section title={t('hr.employee.pay')}>
      <Card>
        <DetailRow
          label={t('hr.fields.grossSalary')}
          value={<Amount value={terms.grossSalary} />}
        />
        {describeTerms(t, terms).map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
      </Card>
    </Section>
  );
}
