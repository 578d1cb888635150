import type { CallGroup } from '../calls/definition';

export const accountCalls = {} satisfies CallGroup;
