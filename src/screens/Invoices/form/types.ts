import type { UseFormReturn } from 'react-hook-form';
import type { InvoiceContent } from '../../../domain/invoices/content';
import type { TypedInvoice } from '../../../domain/invoices/typedInvoice';

export type InvoiceForm = UseFormReturn<TypedInvoice, unknown, InvoiceContent>;

export type InvoiceControl = InvoiceForm['control'];
