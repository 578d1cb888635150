import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Row,
  Screen,
  Section,
  Text,
  TextField,
  useConfirm,
  useLeaveGuard,
  useToast,
} from '../../components';
import { uncreditedShares } from '../../domain/invoices/storno';
import { previewStorno, typedStornoSchema } from '../../domain/invoices/typedStorno';
import { decimalAsTyped } from '../../domain/money/decimals';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { TotalRows } from './TotalRows';
import { describeLine } from './wording';

export function StornoScreen({ route, navigation }: ScreenProps<'Storno'>): ReactElement {
  const { t } = useTranslation();
  const { invoice } = route.params;
  const toast = useToast();
  const confirm = useConfirm();
  const storno = useCall('invoices', 'storno');
  const left = uncreditedShares(invoice);
  const { control, handleSubmit, formState, watch, setValue } = useSchemaForm(
    typedStornoSchema(invoice),
    { quantities: left.map(({ qty }) => decimalAsTyped(qty)), notes: '' },
  );
  const leave = useLeaveGuard(formState.isDirty);
  const clear = {
    label: t('invoices.storno.clear'),
    onPress: () => left.forEach((_, index) => setValue(`quantities.${index}`, '')),
  };

  const submit = handleSubmit(async request => {
    const question = {
      title: t('invoices.storno.question'),
      message: t('invoices.form.effect'),
      confirmLabel: t('invoices.form.confirm'),
    };
    if (await confirm(question)) {
      await storno.run({ ...request, invoiceId: invoice.id }, ({ id, fullNumber }) => {
        toast.success(t('invoices.issued', { number: fullNumber }));
        leave(() => navigation.replace('Invoice', { id }));
      });
    }
  });

  return (
    <Screen
      title={t('invoices.storno.title', { number: invoice.fullNumber })}
      subtitle={invoice.buyer.name}
      footer={
        <>
          <TotalRows
            isStorno
            lines={previewStorno(invoice, watch('quantities'))}
            showsVat={invoice.seller.vatPayer}
          />
          <Button label={t('invoices.storno.issue')} busy={storno.busy} onPress={submit} />
        </>
      }
    >
      <Text variant="detail" muted>
        {t('invoices.storno.intro')}
      </Text>
      <Section title={t('invoices.storno.lines')} action={left.length > 1 ? clear : undefined}>
        <Card divided>
          {invoice.lines.map(
            (line, index) =>
              Number(left[index].qty) > 0 && (
                <Row key={index} weights={[2, 1]} padding="md" align="center">
                  <Column gap="none">
                    <Text variant="label">{line.description}</Text>
                    <Text variant="caption" muted>
                      {describeLine(t, { ...line, ...left[index] })}
                    </Text>
                  </Column>
                  <TextField
                    control={control}
                    name={`quantities.${index}`}
                    kind="decimal"
                    label={t('invoices.form.qty')}
                  />
                </Row>
              ),
          )}
        </Card>
      </Section>
      <Card>
        <TextField control={control} name="notes" label={t('invoices.storno.reason')} />
      </Card>
    </Screen>
  );
}
