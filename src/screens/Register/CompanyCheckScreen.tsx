import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Card, EmptyState, Screen, Skeleton, TextField } from '../../components';
import type { FiscalCode } from '../../domain/identifiers/fiscalCode';
import { checkSchema } from '../../domain/register/calls';
import type { RegisterAnswer } from '../../domain/register/entry';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { CheckResult } from './CheckResult';
import { SaveAsCustomer } from './SaveAsCustomer';

export function CompanyCheckScreen({ route }: ScreenProps<'CompanyCheck'>): ReactElement {
  const { t } = useTranslation();
  const given = route.params?.fiscalCode;
  const check = useCall('register', 'check');
  const [result, setResult] = useState<(RegisterAnswer & { fiscalCode: FiscalCode }) | null>(null);
  const { control, handleSubmit } = useSchemaForm(checkSchema, { fiscalCode: given ?? '' });

  const submit = handleSubmit(({ fiscalCode }) => {
    Keyboard.dismiss();
    setResult(null);
    return check.run({ fiscalCode }, answer => setResult({ ...answer, fiscalCode }));
  });

  const checkGiven = useEffectEvent(submit);
  useEffect(() => {
    if (given) {
      checkGiven();
    }
  }, [given]);

  return (
    <Screen
      title={t('register.title')}
      footer={result && <SaveAsCustomer fiscalCode={result.fiscalCode} isFound={!!result.entry} />}
    >
      <Card>
        <TextField
          control={control}
          name="fiscalCode"
          kind="code"
          label={t('companies.fiscalCode')}
          hint={t('register.codeHint')}
          autoFocus={!given}
          onSubmit={submit}
        />
        <Button
          variant={result ? 'tonal' : 'primary'}
          icon="magnify"
          label={t('register.check')}
          busy={check.busy}
          onPress={submit}
        />
      </Card>
      {check.busy && <Skeleton rows={2} />}
      {result && <CheckResult answer={result} />}
      {!result && !check.busy && <EmptyState icon="shield-search" message={t('register.intro')} />}
    </Screen>
  );
}
