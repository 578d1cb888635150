import type { ReactElement } from 'react';
import { leftToSettle, type Purchase } from '../../domain/books/purchase';
import { payableAmountSchema } from '../../domain/books/purchaseSchemas';
import { useCall } from '../../hooks/useCall';
import { PaySheet } from './PaySheet';

interface PurchasePaymentSheetProps {
  title: string;
  purchase: Purchase;
  onClose(): void;
}

export function PurchasePaymentSheet({
  purchase,
  ...sheet
}: PurchasePaymentSheetProps): ReactElement {
  const pay = useCall('books', 'payPurchase');
  return (
    <PaySheet
      {...sheet}
      proposed={leftToSettle(purchase)}
      amountRule={payableAmountSchema(purchase)}
      busy={pay.busy}
      onPay={(payment, onDone) => pay.run({ purchaseId: purchase.id, payment }, onDone)}
    />
  );
}
