import type { CallGroup } from '../calls/definition';

export const hrCalls = {} satisfies CallGroup;
