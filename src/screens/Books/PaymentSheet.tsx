import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DateField,
  Row,
  SegmentsField,
  Sheet,
  TextField,
  useToast,
} from '../../components';
import { MONEY_ACCOUNTS } from '../../domain/books/amounts';
import {
  leftToSettle,
  payableAmountSchema,
  paymentSchema,
  type Purchase,
} from '../../domain/books/purchase';
import { amountAsTyped } from '../../domain/money/bani';
import { typedAmount } from '../../domain/money/schemas';
import { useCall } from '../../hooks/useCall';
import { useOpenDays } from '../../hooks/useOpenDays';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { accountOptions } from './accountOptions';

interface PaymentSheetProps {
  title: string;
  purchase: Purchase;
  onClose(): void;
}

export function PaymentSheet({ title, purchase, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const openDays = useOpenDays();
  const pay = useCall('books', 'payPurchase');
  const { control, handleSubmit, formState } = useSchemaForm(
    paymentSchema.extend({ amount: typedAmount(payableAmountSchema(purchase)) }),
    { date: useToday(), amount: amountAsTyped(leftToSettle(purchase)), account: 'bank' },
  );
  const submit = handleSubmit(payment =>
    pay.run({ purchaseId: purchase.id, payment }, () => {
      toast.success(t('books.payments.saved'));
      onClose();
    }),
  );

  return (
    <Sheet
      visible
      title={title}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('books.record')} busy={pay.busy} onPress={submit} />}
    >
      <Card>
        <SegmentsField
          control={control}
          name="account"
          label={t('books.event.account')}
          options={accountOptions(t, MONEY_ACCOUNTS)}
        />
        <Row weights={[1, 1]}>
          <TextField
            control={control}
            name="amount"
            kind="decimal"
            suffix="lei"
            label={t('books.amount')}
          />
          <DateField control={control} name="date" label={t('books.date')} {...openDays} />
        </Row>
      </Card>
    </Sheet>
  );
}
