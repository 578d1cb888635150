import { callable } from '../core/callable';

export const receipts = callable('receipts');
