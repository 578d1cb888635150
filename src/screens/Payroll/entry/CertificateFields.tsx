import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section, SwitchField, Text } from '../../../components';
import { firstDayOf, type Month } from '../../../domain/dates/months';
import { MAX_CERTIFICATES } from '../../../domain/payroll/entry';
import { SpanFields } from '../../Hr/SpanFields';
import type { FieldsProps } from './formValues';

export function CertificateFields({
  control,
  month,
}: FieldsProps & { month: Month }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'certificates' });
  const day = firstDayOf(month);
  const add = {
    label: t('common.add'),
    onPress: () => append({ from: day, to: day, isOrdinaryIllness: true }),
  };
  return (
    <Section
      title={t('payroll.entry.certificates')}
      action={fields.length < MAX_CERTIFICATES ? add : undefined}
    >
      <Text variant="caption" muted>
        {t('payroll.entry.certificatesHint')}
      </Text>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <SpanFields
            control={control}
            from={`certificates.${index}.from`}
            to={`certificates.${index}.to`}
          />
          <SwitchField
            control={control}
            name={`certificates.${index}.isOrdinaryIllness`}
            label={t('payroll.entry.ordinaryIllness')}
            hint={t('payroll.entry.ordinaryIllnessHint')}
          />
          <Button
            variant="text"
            tone="negative"
            label={t('payroll.entry.removeCertificate')}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
    </Section>
  );
}
