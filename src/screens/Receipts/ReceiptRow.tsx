import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  ActionSheet,
  Amount,
  Badge,
  Column,
  Icon,
  Row,
  useConfirm,
} from '../../components';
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
  const [isOpen, setOpen] = useState(false);
  const { slot, kind, date, amount, method, cashReceipt } = receipt;
  const badge = badgeOf(t, receipt);
  const hasMenu = cashReceipt !== null || canBeReversed(receipt);
  const reverseLabel = t(
    kind === 'refund' ? 'receipts.refund.reverse' : 'receipts.payment.reverse',
  );

  async function askThenReverse(): Promise<void> {
    const title = t('receipts.reverseQuestion', { amount: formatLei(Math.abs(amount)) });
    if (
      await confirm({
        title,
        message: t('receipts.reverseEffect'),
        confirmLabel: reverseLabel,
        destructive: true,
      })
    ) {
      await reverse.run({ invoiceId: invoice.id, slot });
    }
  }

  return (
    <>
      <ActionRow
        icon={method === 'cash' ? 'cash' : 'bank-outline'}
        title={describeMethod(t, receipt)}
        subtitle={formatDay(date)}
        trailing={
          <Row gap="xs">
            <Column gap="xs" align="end">
              <Amount value={amount} muted={receipt.isReversed} />
              {badge && <Badge {...badge} />}
            </Column>
            {hasMenu && <Icon name="dots-vertical" />}
          </Row>
        }
        onPress={hasMenu ? () => setOpen(true) : undefined}
      />
      <ActionSheet
        visible={isOpen}
        title={dotted(formatLei(amount), formatDay(date))}
        onClose={() => setOpen(false)}
        actions={[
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
        ]}
      />
    </>
  );
}
