import type { ReceiptsError } from '../../domain/receipts/errors';

export const receipts = {};

export const receiptsErrors: Record<ReceiptsError, string> = {};
