import type { ReceiptsError } from '../../domain/receipts/errors';
import type { receipts as romanian } from '../ro/receipts';
import type { Translation } from '../Translation';

export const receipts: Translation<typeof romanian> = {
  audit: {
    record: 'Recorded a receipt',
    refund: 'Refunded the customer',
    reverse: 'Reversed a receipt or a refund',
  },
};

export const receiptsErrors: Record<ReceiptsError, string> = {
  beforeInvoice: 'The invoice was issued on {{date}}. Choose that date or a later one.',
  beforeStorno: 'The storno was issued on {{date}}. Choose that date or a later one.',
  nothingOpen: 'Nothing is left to collect on {{number}}.',
  notReversible: 'It was already reversed, or is still being recorded.',
  overpayment: 'That is more than the {{max}} left to collect.',
  refundTooLarge: 'That is more than the {{max}} you owe the customer.',
};
