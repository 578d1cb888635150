import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Badge, Column, MenuRow, type SheetAction, useConfirm } from '../../components';
import { formatDay } from '../../domain/dates/format';
import type { Invoice } from '../../domain/invoices/invoice';
import { formatLei } from '../../domain/money/bani';
import { cashReceiptPaper } from '../../domain/receipts/cashReceiptPaper';
import { canBeReversed, type Receipt } from '../../domain/receipts/receipt';
import { dotted } from '../../domain/text/dotted';
import { useCall } from '../../hooks/useCall';
import { usePrint } from '../../hooks/usePrint';
import { badgeOf, describeMethod } from './wording';

interface ReceiptRowProps {
  invoice: Invoice;
  receipt: Receipt;
}

export function ReceiptRow({ invoice, receipt }: ReceiptRowProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const print = usePrint();
  const reverse = useCall('receipts', 'reverse');
  const { slot, kind, date, amount, method, cashReceipt } = receipt;
  const badge = badgeOf(t, receipt);
  const reverseLabel = t(
    kind === 'refund' ? 'receipts.refund.reverse' : 'receipts.payment.reverse',
  );

  async function askThenReverse(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('receipts.reverseQuestion', { amount: formatLei(Math.abs(amount)) }),
      message: t('receipts.reverseEffect'),
      confirmLabel: reverseLabel,
      destructive: true,
    });
    if (isConfirmed) {
      await reverse.run({ invoiceId: invoice.id, slot });
    }
  }

  const actions: (SheetAction | false)[] = [
    cashReceipt !== null && {
      label: t('receipts.showCashReceipt'),
      icon: 'file-pdf-box',
      onPress: () => print.run(() => cashReceiptPaper(invoice, receipt, cashReceipt)),
    },
    canBeReversed(receipt) && {
      label: reverseLabel,
      icon: 'undo-variant',
      destructive: true,
      onPress: askThenReverse,
    },
  ];

  return (
    <MenuRow
      icon={method === 'cash' ? 'cash' : 'bank-outline'}
      title={describeMethod(t, receipt)}
      subtitle={formatDay(date)}
      trailing={
        <Column gap="xs" align="end">
          <Amount value={amount} muted={receipt.isReversed} />
          {badge && <Badge {...badge} />}
        </Column>
      }
      menu={{ title: dotted(formatLei(amount), formatDay(date)), actions }}
    />
  );
}
