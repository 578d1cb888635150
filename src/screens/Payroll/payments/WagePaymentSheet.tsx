import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Month } from '../../../domain/dates/months';
import type { Bani } from '../../../domain/money/bani';
import { positiveAmountSchema } from '../../../domain/money/schemas';
import type { PaymentKind } from '../../../domain/payroll/dues';
import { useCall } from '../../../hooks/useCall';
import { PaySheet } from '../../Books/PaySheet';

interface WagePaymentSheetProps {
  month: Month;
  kind: PaymentKind;
  left: Bani;
  onClose(): void;
}

export function WagePaymentSheet({
  month,
  kind,
  left,
  onClose,
}: WagePaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const record = useCall('books', 'recordEvent');
  return (
    <PaySheet
      title={t(`books.events.kinds.${kind}.name`)}
      proposed={left}
      amountRule={positiveAmountSchema}
      busy={record.busy}
      onPay={(payment, onDone) =>
        record.run({ event: { ...payment, kind, wageMonth: month } }, onDone)
      }
      onClose={onClose}
    />
  );
}
