import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, DateInput, Section, TextField, useField } from '../../../components';
import { hasExemptLine } from '../../../domain/invoices/content';
import { changeDates } from './changeDates';
import type { InvoiceForm } from './types';

export function MoreFields({ form }: { form: InvoiceForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [issueDate, suppliedOn] = useWatch({ control, name: ['issueDate', 'supplyDate'] });
  const needsGround = useWatch({ control, name: 'lines', compute: hasExemptLine });
  const { error } = useField({ control, name: 'supplyDate' });

  return (
    <Section title={t('invoices.form.more')}>
      <Card>
        {needsGround && (
          <TextField
            control={control}
            name="exemptionGround"
            label={t('invoices.exemptionGround')}
            hint={t('invoices.form.exemptionGroundHint')}
          />
        )}
        <DateInput
          label={t('invoices.supplyDate')}
          hint={t('invoices.form.supplyDateHint')}
          value={suppliedOn}
          error={error}
          max={issueDate}
          onChange={supplyDate => changeDates(form, { supplyDate })}
          onClear={() => changeDates(form, { supplyDate: null })}
        />
        <TextField
          control={control}
          name="notes"
          kind="multiline"
          label={t('invoices.notes')}
          placeholder={t('invoices.form.notesHint')}
        />
      </Card>
    </Section>
  );
}
