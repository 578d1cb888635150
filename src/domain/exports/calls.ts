import type { CallGroup } from '../calls/definition';

export const exportsCalls = {} satisfies CallGroup;
