import type { CallGroup } from '../calls/definition';

export const templatesCalls = {} satisfies CallGroup;
