import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  Button,
  Card,
  DateField,
  DetailRow,
  Row,
  SegmentsField,
  Sheet,
  TextField,
  useToast,
} from '../../components';
import { amountAsTyped } from '../../domain/money/bani';
import { METHODS } from '../../domain/receipts/receipt';
import {
  amountOpen,
  refuseUnfitPayment,
  refuseUnfitRefund,
  type Settlement,
} from '../../domain/receipts/slots';
import { typedPaymentSchema } from '../../domain/receipts/typedPayment';
import { useOpenDays } from '../../hooks/useOpenDays';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import { CashNotice } from './CashNotice';
import { type Direction, useSavePayment } from './useSavePayment';

const REFUSE_UNFIT = { payment: refuseUnfitPayment, refund: refuseUnfitRefund };

interface PaymentSheetProps {
  kind: Direction;
  settlement: Settlement;
  onClose(): void;
}

export function PaymentSheet({ kind, settlement, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const task = useTask();
  const openDays = useOpenDays();
  const { invoice } = settlement;
  const save = useSavePayment(kind, invoice);
  const due =
    kind === 'payment' ? Math.min(amountOpen(settlement), invoice.balance) : invoice.refundDue;
  const schema = typedPaymentSchema(payment => REFUSE_UNFIT[kind](settlement, payment));
  const { control, handleSubmit, formState, watch } = useSchemaForm(schema, {
    amount: amountAsTyped(due),
    date: openDays.max,
    method: 'bank',
  });
  const { data: typed } = schema.safeParse(watch());

  const submit = handleSubmit(payment =>
    task.run(
      () => save(payment),
      () => {
        toast.success(t(`receipts.${kind}.saved`));
        onClose();
      },
    ),
  );

  return (
    <Sheet
      visible
      title={t(`receipts.${kind}.title`, { number: invoice.fullNumber })}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t(`receipts.${kind}.save`)} busy={task.busy} onPress={submit} />}
    >
      <Card>
        <DetailRow
          label={t(kind === 'payment' ? 'invoices.balance' : 'invoices.refundDue')}
          value={<Amount value={due} />}
        />
        <SegmentsField
          control={control}
          name="method"
          label={t('receipts.method')}
          options={METHODS.map(value => ({ value, label: t(`receipts.methods.${value}`) }))}
        />
        <Row weights={[1, 1]}>
          <TextField
            control={control}
            name="amount"
            kind="decimal"
            suffix="lei"
            label={t('receipts.amount')}
          />
          <DateField {...openDays} control={control} name="date" label={t('receipts.date')} />
        </Row>
      </Card>
      {typed?.method === 'cash' && (
        <CashNotice payment={{ ...typed, kind }} settlement={settlement} />
      )}
    </Sheet>
  );
}
