import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../components';
import type { Settlement } from '../../domain/receipts/slots';
import { ReceiptRow } from './ReceiptRow';

/** The money that moved on an invoice. A mistake stays in sight, beside its reversal. */
export function InvoiceReceipts({ invoice, slots }: Settlement): ReactElement | null {
  const { t } = useTranslation();
  const receipts = slots.filter(({ method }) => method !== null);
  if (receipts.length === 0) {
    return null;
  }
  return (
    <Section title={t('invoices.parts.receipts')}>
      <Card divided>
        {receipts.map(receipt => (
          <ReceiptRow key={receipt.id} invoice={invoice} receipt={receipt} />
        ))}
      </Card>
    </Section>
  );
}
