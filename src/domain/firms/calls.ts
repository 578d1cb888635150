import type { CallGroup } from '../calls/definition';

export const firmsCalls = {} satisfies CallGroup;
