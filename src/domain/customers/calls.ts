import type { CallGroup } from '../calls/definition';

export const customersCalls = {} satisfies CallGroup;
