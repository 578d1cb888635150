import type { ReceiptsError } from '../../domain/receipts/errors';
import type { receipts as romanian } from '../ro/receipts';
import type { Translation } from '../Translation';

export const receipts: Translation<typeof romanian> = {
  audit: {
    record: 'Recorded a receipt',
  },
};

export const receiptsErrors: Record<ReceiptsError, string> = {};
