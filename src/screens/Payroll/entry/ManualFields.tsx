import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Section, SwitchField, TextField } from '../../../components';
import { MANUAL_FIGURES } from '../../../domain/payroll/entry';
import type { FieldsProps } from './formValues';

export function ManualFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const isOn = useWatch({ control, name: 'manual.isOn' });
  return (
    <Section title={t('payroll.entry.manualTitle')}>
      <Card>
        <SwitchField
          control={control}
          name="manual.isOn"
          label={t('payroll.entry.manual')}
          hint={t('payroll.entry.manualHint')}
        />
        {isOn &&
          MANUAL_FIGURES.map(figure => (
            <TextField
              key={figure}
              control={control}
              name={`manual.figures.${figure}`}
              kind="decimal"
              suffix="lei"
              label={t(`payroll.figures.${figure}`)}
            />
          ))}
      </Card>
    </Section>
  );
}
