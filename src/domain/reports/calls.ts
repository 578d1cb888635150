import type { CallGroup } from '../calls/definition';

export const reportsCalls = {} satisfies CallGroup;
