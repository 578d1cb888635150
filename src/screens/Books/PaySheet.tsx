import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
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
import { paymentSchema } from '../../domain/books/purchaseSchemas';
import { amountAsTyped, type Bani } from '../../domain/money/bani';
import { typedAmount } from '../../domain/money/schemas';
import { useOpenDays } from '../../hooks/useOpenDays';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { accountOptions } from './accountOptions';

interface PaySheetProps {
  title: string;
  proposed: Bani;
  amountRule: z.ZodType<Bani, Bani>;
  busy: boolean;
  onPay(payment: z.infer<typeof paymentSchema>, onDone: () => void): void;
  onClose(): void;
}

/** Asks how much of a debt was paid, when, and from which account. */
export function PaySheet({
  title,
  proposed,
  amountRule,
  busy,
  onPay,
  onClose,
}: PaySheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const openDays = useOpenDays();
  const { control, handleSubmit, formState } = useSchemaForm(
    paymentSchema.extend({ amount: typedAmount(amountRule) }),
    { date: useToday(), amount: amountAsTyped(proposed), account: 'bank' },
  );
  const submit = handleSubmit(payment =>
    onPay(payment, () => {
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
      footer={<Button label={t('books.record')} busy={busy} onPress={submit} />}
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
