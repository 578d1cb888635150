import type { invoices as romanian } from '../ro/invoices';
import type { Translation } from '../Translation';

export { invoicesErrors } from './invoicesErrors';

export const invoices: Translation<typeof romanian> = {
  audit: {
    addOpening: 'Added an earlier unpaid invoice',
    cancel: 'Cancelled the invoice',
    convert: 'Converted a proforma to an invoice',
    issue: 'Issued the invoice',
    markSent: 'Marked the invoice as sent',
    storno: 'Issued the storno',
    verify: 'Verified the invoice',
  },
};
