import type { CallGroup } from '../calls/definition';

export const importsCalls = {} satisfies CallGroup;
