import type { CallGroup } from '../calls/definition';

export const payrollCalls = {} satisfies CallGroup;
