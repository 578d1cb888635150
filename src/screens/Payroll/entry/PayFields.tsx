import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Section, TextField } from '../../../components';
import type { FieldsProps } from './formValues';

export function PayFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const amount = { control, kind: 'decimal', suffix: 'lei' } as const;
  const count = { control, kind: 'integer' } as const;
  return (
    <>
      <Section title={t('payroll.entry.additions')}>
        <Card>
          <TextField {...amount} name="bonus" label={t('payroll.entry.bonus')} />
          <Row weights={[1, 1]}>
            <TextField {...count} name="overtimeHours" label={t('payroll.entry.overtimeHours')} />
            <TextField
              {...count}
              name="overtimePercent"
              suffix="%"
              label={t('payroll.entry.overtimePercent')}
            />
          </Row>
          <TextField
            {...amount}
            name="permanentExtras"
            label={t('payroll.figures.permanentExtras')}
            hint={t('payroll.entry.permanentExtrasHint')}
          />
        </Card>
      </Section>
      <Section title={t('payroll.stages.toPay')}>
        <Card>
          <Row weights={[1, 1]}>
            <TextField {...amount} name="advance" label={t('payroll.figures.advance')} />
            <TextField {...amount} name="withheld" label={t('payroll.figures.withheld')} />
          </Row>
        </Card>
      </Section>
    </>
  );
}
