import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../../components';
import type { Party } from '../../domain/parties/party';
import { PrefillNotice } from './PrefillNotice';
import { usePrefill } from './usePrefill';

export function FiscalCodeField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Party>();
  const { busy, answer, lookUp, lookUpIfUnnamed } = usePrefill();
  return (
    <>
      <TextField
        control={control}
        name="fiscalCode"
        kind="code"
        label={t('companies.fiscalCode')}
        onSubmit={lookUpIfUnnamed}
      />
      {answer ? (
        <PrefillNotice answer={answer} />
      ) : (
        <Button
          variant="tonal"
          icon="magnify"
          label={t('register.lookUp')}
          busy={busy}
          onPress={lookUp}
        />
      )}
    </>
  );
}
