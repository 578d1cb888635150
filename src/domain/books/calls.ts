import type { CallGroup } from '../calls/definition';

export const booksCalls = {} satisfies CallGroup;
