import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { runSource } from '../../api/payroll';
import {
  Button,
  Card,
  Loaded,
  Notice,
  Screen,
  Section,
  TextField,
  useLeaveGuard,
} from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { formatMonth } from '../../domain/dates/format';
import { addMonths, type Month } from '../../domain/dates/months';
import { amountAsTyped } from '../../domain/money/bani';
import { typedAmount } from '../../domain/money/schemas';
import { legalValuesSchema } from '../../domain/payroll/calls';
import {
  LEGAL_AMOUNTS,
  LEGAL_RATES,
  LEGAL_VALUES,
  type LegalValues,
  proposedValuesOf,
} from '../../domain/payroll/law';
import { objectOf } from '../../domain/records/objectOf';
import { useCall } from '../../hooks/useCall';
import { useLanguage } from '../../hooks/useLanguage';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const GROUPS = [
  { title: 'amounts', names: LEGAL_AMOUNTS, suffix: 'lei' },
  { title: 'rates', names: LEGAL_RATES, suffix: '%' },
] as const;

// A rate is typed like an amount, since both are kept in hundredths.
const formSchema = z.object(
  objectOf(LEGAL_VALUES, name => typedAmount(legalValuesSchema.shape[name])),
);

export function LawScreen({ route }: ScreenProps<'PayrollLaw'>): ReactElement {
  const { month } = route.params;
  const { t } = useTranslation();
  const { id } = useCompany();
  const run = useLiveRecord(runSource(id, month));
  const last = useLiveRecord(runSource(id, addMonths(month, -1)));
  const awaited = [run, last].find(({ status }) => status !== 'ready');
  const value = awaited ? null : (run.value?.law ?? proposedValuesOf(month, last.value?.law));
  return (
    <Loaded live={{ ...(awaited ?? run), value }} screenTitle={t('payroll.law.title')}>
      {proposed => <LawForm month={month} proposed={proposed} />}
    </Loaded>
  );
}

function LawForm({ month, proposed }: { month: Month; proposed: LegalValues }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirming = useCall('payroll', 'confirmLaw');
  const { control, handleSubmit, formState } = useSchemaForm(
    formSchema,
    objectOf(LEGAL_VALUES, name => amountAsTyped(proposed[name])),
  );
  const leave = useLeaveGuard(formState.isDirty);
  const submit = handleSubmit(law =>
    confirming.run({ month, law }, () => leave(navigation.goBack)),
  );

  return (
    <Screen
      title={t('payroll.law.title')}
      subtitle={formatMonth(month, useLanguage())}
      footer={<Button label={t('payroll.law.confirm')} busy={confirming.busy} onPress={submit} />}
    >
      <Notice icon="scale-balance" message={t('payroll.law.hint')} />
      {GROUPS.map(({ title, names, suffix }) => (
        <Section key={title} title={t(`payroll.law.${title}`)}>
          <Card>
            {names.map(name => (
              <TextField
                key={name}
                control={control}
                name={name}
                kind="decimal"
                suffix={suffix}
                label={t(`payroll.law.${name}`)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
