import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, SwitchField, TextField } from '../../components';
import type { Party } from '../../domain/parties/party';
import { AddressFields } from './AddressFields';
import { FiscalCodeField } from './FiscalCodeField';

/** A company's or a person's identity, inside a `FormProvider` whose values include a `Party`. */
export function PartyFields({ isPerson = false }: { isPerson?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Party>();
  return (
    <>
      <Card>
        {!isPerson && <FiscalCodeField />}
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t(isPerson ? 'companies.personName' : 'companies.name')}
        />
        {!isPerson && (
          <>
            <TextField
              control={control}
              name="regNumber"
              kind="code"
              label={t('companies.regNumber')}
            />
            <SwitchField control={control} name="vatPayer" label={t('companies.vatPayer')} />
          </>
        )}
      </Card>
      <AddressFields />
    </>
  );
}
