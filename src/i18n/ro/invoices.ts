import type { InvoicesError } from '../../domain/invoices/errors';

export const invoices = {};

export const invoicesErrors: Record<InvoicesError, string> = {};
