import type { CallGroup } from '../calls/definition';

export const documentsCalls = {} satisfies CallGroup;
