import type { CallGroup } from '../calls/definition';

export const statementsCalls = {} satisfies CallGroup;
