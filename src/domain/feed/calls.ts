import type { CallGroup } from '../calls/definition';

export const feedCalls = {} satisfies CallGroup;
