import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Row, Section, Text, TextField } from '../../../components';
import { formatMonth, monthInFigures } from '../../../domain/dates/format';
import { useLanguage } from '../../../hooks/useLanguage';
import type { FieldsProps } from './formValues';

export function PriorIncomeFields({ control }: FieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fields } = useFieldArray({ control, name: 'priorIncome' });
  if (fields.length === 0) {
    return null;
  }
  return (
    <Section title={t('payroll.entry.priorIncome')}>
      <Text variant="caption" muted>
        {t('payroll.entry.priorIncomeHint')}
      </Text>
      <Card>
        {fields.map(({ id, month }, index) => (
          <Row key={id} weights={[3, 2]}>
            <TextField
              control={control}
              name={`priorIncome.${index}.gross`}
              kind="decimal"
              suffix="lei"
              label={formatMonth(month, language)}
            />
            <TextField
              control={control}
              name={`priorIncome.${index}.days`}
              kind="integer"
              label={t('payroll.entry.priorDays', { month: monthInFigures(month) })}
            />
          </Row>
        ))}
      </Card>
    </Section>
  );
}
