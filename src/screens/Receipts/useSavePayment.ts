import { useState } from 'react';
import { call } from '../../api/call';
import { recordPayment } from '../../api/receipts';
import { useCompany } from '../../context/CompanyContext';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { newId } from '../../domain/identifiers/ids';
import type { Invoice } from '../../domain/invoices/invoice';
import { refuseIfLocked } from '../../domain/ledger/lock';
import type { Payment } from '../../domain/receipts/receipt';
import { refuseIfOffline } from '../../store/sessionStore';

export type Direction = 'payment' | 'refund';

/** Saves one payment or refund: every try from the same form carries the same request id. */
export function useSavePayment(
  kind: Direction,
  invoice: Invoice,
): (payment: Payment) => Promise<void> {
  const { firebase, session } = useServices();
  const company = useCompany();
  const authorId = useProfile().id;
  const [requestId] = useState(() => newId());

  return async payment => {
    refuseIfOffline(session);
    refuseIfLocked(company, payment.date);
    return kind === 'payment'
      ? recordPayment(firebase, company.id, invoice, { ...payment, requestId, authorId })
      : call(firebase, 'receipts', 'refund', {
          ...payment,
          requestId,
          companyId: company.id,
          invoiceId: invoice.id,
        });
  };
}
