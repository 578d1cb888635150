import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DateField,
  Row,
  Screen,
  Text,
  TextField,
  useLeaveGuard,
  useToast,
} from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { typedOpeningSchema } from '../../domain/invoices/opening';
import { useCall } from '../../hooks/useCall';
import { useOpenDays } from '../../hooks/useOpenDays';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { CustomerField } from '../Customers/CustomerField';

const BLANK = { customerId: '', series: '', number: '', issueDate: '', dueDate: '', amount: '' };

export function OpeningInvoiceScreen({ navigation }: ScreenProps<'OpeningInvoice'>): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const toast = useToast();
  const openDays = useOpenDays();
  const add = useCall('invoices', 'addOpening');
  const { control, handleSubmit, formState } = useSchemaForm(typedOpeningSchema, BLANK);
  const leave = useLeaveGuard(formState.isDirty);
  const submit = handleSubmit(opening =>
    add.run(opening, ({ fullNumber }) => {
      toast.success(t('invoices.opening.added', { number: fullNumber }));
      leave(navigation.goBack);
    }),
  );

  return (
    <Screen
      title={t('invoices.kinds.opening')}
      subtitle={company.name}
      footer={<Button label={t('common.save')} busy={add.busy} onPress={submit} />}
    >
      <Text variant="detail" muted>
        {t('invoices.opening.intro')}
      </Text>
      <Card>
        <CustomerField control={control} name="customerId" />
        <Row weights={[1, 1]}>
          <TextField control={control} name="series" kind="code" label={t('invoices.series')} />
          <TextField
            control={control}
            name="number"
            kind="integer"
            label={t('invoices.opening.number')}
          />
        </Row>
        <Row weights={[1, 1]}>
          <DateField
            {...openDays}
            control={control}
            name="issueDate"
            label={t('invoices.issueDate')}
          />
          <DateField control={control} name="dueDate" label={t('invoices.dueDate')} />
        </Row>
        <TextField
          control={control}
          name="amount"
          kind="decimal"
          suffix="lei"
          label={t('invoices.balance')}
          hint={t('invoices.opening.amountHint')}
        />
      </Card>
    </Screen>
  );
}
