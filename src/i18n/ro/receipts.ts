import type { ReceiptsError } from '../../domain/receipts/errors';

export const receipts = {
  audit: {
    record: 'A înregistrat o încasare',
  },
};

export const receiptsErrors: Record<ReceiptsError, string> = {};
