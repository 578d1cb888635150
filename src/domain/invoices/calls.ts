import type { CallGroup } from '../calls/definition';

export const invoicesCalls = {} satisfies CallGroup;
