import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section, Text } from '../../../components';
import type { PayrollRun } from '../../../domain/payroll/run';
import { payslipsPaper, sheetPaper } from '../papers';
import { useNetPaySpreadsheet } from './useNetPaySpreadsheet';
import { useRunPaper } from './useRunPaper';

export function PapersSection({ run }: { run: PayrollRun }): ReactElement {
  const { t } = useTranslation();
  const sheet = useRunPaper(run, sheetPaper);
  const payslips = useRunPaper(run, payslipsPaper);
  const spreadsheet = useNetPaySpreadsheet(run);
  return (
    <Section title={t('payroll.papers.title')}>
      <Button variant="tonal" icon="file-pdf-box" label={t('payroll.papers.sheet')} {...sheet} />
      <Button
        variant="tonal"
        icon="file-pdf-box"
        label={t('payroll.papers.payslips')}
        {...payslips}
      />
      <Button
        variant="tonal"
        icon="file-excel-outline"
        label={t('payroll.papers.spreadsheet')}
        {...spreadsheet}
      />
      <Text variant="caption" muted>
        {t('payroll.papers.hint')}
      </Text>
    </Section>
  );
}
