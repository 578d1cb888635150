import type { InvoicesError } from '../../domain/invoices/errors';
import type { invoices as romanian } from '../ro/invoices';
import type { Translation } from '../Translation';

export const invoices: Translation<typeof romanian> = {};

export const invoicesErrors: Record<InvoicesError, string> = {};
