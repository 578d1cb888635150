import type { CallGroup } from '../calls/definition';

export const receiptsCalls = {} satisfies CallGroup;
