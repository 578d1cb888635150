import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, IconButton, Section, useConfirm } from '../../../components';
import { formatDay } from '../../../domain/dates/format';
import type { PersonnelFile, Terms } from '../../../domain/hr/employee';
import { formatLei } from '../../../domain/money/bani';
import { dotted } from '../../../domain/text/dotted';
import { useCall } from '../../../hooks/useCall';
import { describeTerms } from './describeTerms';

export function TermsHistory({ file }: { file: PersonnelFile }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const removal = useCall('hr', 'removeTerms');

  function otherChanges(terms: Terms, previous: Terms = terms): string[] {
    const before = describeTerms(t, previous);
    return describeTerms(t, terms)
      .filter(({ value }, index) => value !== before[index].value)
      .map(({ label, value }) => `${label}: ${value}`);
  }

  async function undo({ from }: Terms): Promise<void> {
    const isConfirmed = await confirm({
      title: t('hr.employee.removeTermsQuestion', { date: formatDay(from) }),
      message: t('hr.employee.removeTermsWarning'),
      confirmLabel: t('hr.employee.removeTerms'),
      destructive: true,
    });
    if (isConfirmed) {
      removal.run({ employeeId: file.id, from });
    }
  }

  const rows = file.terms.map((terms, index) => (
    <ActionRow
      key={terms.from}
      title={formatLei(terms.grossSalary)}
      subtitle={dotted(
        t('hr.employee.since', { date: formatDay(terms.from) }),
        ...otherChanges(terms, file.terms[index - 1]),
      )}
      trailing={
        index > 0 && (
          <IconButton
            plain
            icon="undo-variant"
            label={t('hr.employee.removeTerms')}
            disabled={removal.busy}
            onPress={() => undo(terms)}
          />
        )
      }
    />
  ));

  return (
    <Section title={t('hr.employee.history')}>
      <Card divided>{rows.reverse()}</Card>
    </Section>
  );
}
