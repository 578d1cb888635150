import type { CompanyDocument } from '../domain/documents/document';
import type { Invoice, InvoiceStatus } from '../domain/invoices/invoice';
import { companyPath } from './companies';
import type { ListSource } from './sources';

const STANDING: InvoiceStatus[] = ['issued', 'partially_paid', 'paid', 'credited'];

/** The nearest deadline first. */
export function toSubmitSource(companyId: string): ListSource<Invoice> {
  return {
    path: companyPath(companyId, 'invoices'),
    where: [
      ['submittedAt', '==', null],
      ['type', '==', 'fiscal'],
      ['isOpening', '==', false],
      ['status', 'in', STANDING],
    ],
    orderBy: [['issueDate', 'asc']],
    saved: true,
  };
}

/** Only e-Facturas have the field that orders them, so no other document comes. */
export function receivedSource(companyId: string): ListSource<CompanyDocument> {
  return {
    path: companyPath(companyId, 'documents'),
    where: [['archived', '==', false]],
    orderBy: [['suggestion.efactura.date', 'desc']],
    saved: true,
  };
}
