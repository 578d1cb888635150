import type { CallGroup } from '../calls/definition';

export const registerCalls = {} satisfies CallGroup;
