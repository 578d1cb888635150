import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Badge, Card, IconButton, Section } from '../../components';
import type { Payment, Purchase } from '../../domain/books/purchase';
import { formatDay } from '../../domain/dates/format';
import { formatLei } from '../../domain/money/bani';
import { dotted } from '../../domain/text/dotted';
import { useCall } from '../../hooks/useCall';
import type { People } from '../../hooks/usePeople';
import { ReverseSheet } from './ReverseSheet';

interface PurchasePaymentsProps extends Pick<People, 'nameOf'> {
  purchase: Purchase;
}

export function PurchasePayments({ purchase, nameOf }: PurchasePaymentsProps): ReactElement {
  const { t } = useTranslation();
  const reverse = useCall('books', 'reversePayment');
  const [mistaken, setMistaken] = useState<Payment | null>(null);
  return (
    <Section title={t('books.payments.title')}>
      <Card divided>
        {purchase.payments.map(payment => (
          <PaymentRow
            key={payment.number}
            payment={payment}
            nameOf={nameOf}
            onReverse={() => setMistaken(payment)}
          />
        ))}
      </Card>
      {mistaken && (
        <ReverseSheet
          title={t('books.payments.reverse')}
          date={mistaken.date}
          busy={reverse.busy}
          onReverse={(reason, onDone) =>
            reverse.run({ purchaseId: purchase.id, paymentNumber: mistaken.number, reason }, onDone)
          }
          onClose={() => setMistaken(null)}
        />
      )}
    </Section>
  );
}

interface PaymentRowProps extends Pick<People, 'nameOf'> {
  payment: Payment;
  onReverse(): void;
}

function PaymentRow({ payment, nameOf, onReverse }: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const { date, account, createdBy, reversal } = payment;
  const amount = formatLei(payment.amount);
  return (
    <ActionRow
      icon={account === 'cash' ? 'cash' : 'bank-outline'}
      tone={reversal ? 'neutral' : 'primary'}
      title={dotted(amount, t(`books.accounts.${account}`))}
      subtitle={dotted(
        formatDay(date),
        nameOf(createdBy),
        reversal && t('books.trail.reversedBy', { name: nameOf(reversal.userId) }),
        reversal?.reason,
      )}
      trailing={
        reversal ? (
          <Badge label={t('books.trail.reversed')} />
        ) : (
          <IconButton
            plain
            icon="undo-variant"
            label={t('books.payments.reverseOf', { amount })}
            onPress={onReverse}
          />
        )
      }
    />
  );
}
