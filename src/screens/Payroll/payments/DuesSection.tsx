import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Amount, Button, Card, Section } from '../../../components';
import type { BookEvent } from '../../../domain/books/event';
import { formatDay } from '../../../domain/dates/format';
import { duesOf, leftToPay, type PaymentKind, paymentsOfKind } from '../../../domain/payroll/dues';
import type { PayrollRun } from '../../../domain/payroll/run';
import { useOpenRecord } from '../../../navigation/useOpenRecord';
import { WagePaymentSheet } from './WagePaymentSheet';

interface DuesSectionProps {
  run: PayrollRun;
  kind: PaymentKind;
  payments: BookEvent[];
}

export function DuesSection({ run, kind, payments }: DuesSectionProps): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const [isPaying, setPaying] = useState(false);
  const dues = duesOf(run).filter(due => due.kind === kind);
  const left = leftToPay(run, payments, kind);
  return (
    <Section title={t(`payroll.payments.kinds.${kind}`)}>
      <Card divided>
        {dues.map(({ payee, amount, dueDate }) => (
          <ActionRow
            key={payee}
            title={t(`payroll.payments.payees.${payee}`)}
            subtitle={
              dueDate
                ? t('payroll.payments.dueBy', { date: formatDay(dueDate) })
                : t('payroll.payments.dueByContract')
            }
            trailing={<Amount value={amount} size="small" />}
          />
        ))}
        {paymentsOfKind(payments, kind).map(({ id, date, account, amount }) => (
          <ActionRow
            key={id}
            title={t('payroll.payments.paid', { date: formatDay(date) })}
            subtitle={t(`books.accounts.${account}`)}
            trailing={<Amount value={-amount} size="small" tone="positive" />}
            onPress={() => openRecord({ type: 'bookEvent', id })}
          />
        ))}
        <ActionRow
          title={t(left < 0 ? 'payroll.payments.overpaid' : 'payroll.payments.left')}
          trailing={<Amount value={Math.abs(left)} tone={left === 0 ? 'positive' : 'warning'} />}
        />
      </Card>
      {left > 0 && (
        <Button
          variant="tonal"
          label={t(`payroll.payments.record.${kind}`)}
          onPress={() => setPaying(true)}
        />
      )}
      {isPaying && (
        <WagePaymentSheet
          month={run.month}
          kind={kind}
          left={left}
          onClose={() => setPaying(false)}
        />
      )}
    </Section>
  );
}
