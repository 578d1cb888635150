import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconButton, Row, Section, TextField } from '../../components';
import type { TypedSettings } from '../../domain/companies/forms';
import { MAX_BANK_ACCOUNTS } from '../../domain/companies/settings';

export function BankAccountFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TypedSettings>();
  const { fields, append, remove } = useFieldArray({ control, name: 'bankAccounts' });
  return (
    <Section title={t('companies.settings.bankAccounts')} note={t('companies.settings.onInvoices')}>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`bankAccounts.${index}.iban`}
            kind="code"
            label={t('companies.settings.iban')}
          />
          <Row weights={[1, 0]} align="end">
            <TextField
              control={control}
              name={`bankAccounts.${index}.bank`}
              kind="name"
              label={t('companies.settings.bank')}
            />
            <IconButton
              plain
              icon="trash-can-outline"
              tone="negative"
              label={t('companies.settings.removeAccount', { position: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
        </Card>
      ))}
      {fields.length < MAX_BANK_ACCOUNTS && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('companies.settings.addAccount')}
          onPress={() => append({ iban: '', bank: '' })}
        />
      )}
    </Section>
  );
}
