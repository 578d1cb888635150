import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components';
import { invoicePaper } from '../../../domain/invoices/invoicePaper';
import { awaitsConversion } from '../../../domain/invoices/state';
import { amountOpen, type Settlement } from '../../../domain/receipts/slots';
import { usePrint } from '../../../hooks/usePrint';
import { PaymentSheet } from '../../Receipts/PaymentSheet';
import { ConvertSheet } from './ConvertSheet';

type Step = 'convert' | 'payment' | 'refund';

function nextStepOf({ invoice, slots }: Settlement): Step | null {
  if (awaitsConversion(invoice)) {
    return 'convert';
  }
  if (invoice.refundDue > 0) {
    return 'refund';
  }
  return invoice.isOpen && amountOpen({ invoice, slots }) > 0 ? 'payment' : null;
}

export function InvoiceButtons(settlement: Settlement): ReactElement {
  const { t } = useTranslation();
  const print = usePrint();
  const [step, setStep] = useState<Step | null>(null);
  const { invoice } = settlement;
  const next = nextStepOf(settlement);
  const close = (): void => setStep(null);

  return (
    <>
      <Row weights={[2, 3]}>
        {!invoice.isOpening && (
          <Button
            variant="tonal"
            icon="file-pdf-box"
            label={t('invoices.pdf')}
            busy={print.busy}
            onPress={() => print.run(() => invoicePaper(invoice))}
          />
        )}
        {next && <Button label={t(`invoices.steps.${next}`)} onPress={() => setStep(next)} />}
      </Row>
      {step === 'convert' && <ConvertSheet proforma={invoice} onClose={close} />}
      {(step === 'payment' || step === 'refund') && (
        <PaymentSheet kind={step} settlement={settlement} onClose={close} />
      )}
    </>
  );
}
