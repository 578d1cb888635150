import type { CallGroup } from '../calls/definition';

export const companiesCalls = {} satisfies CallGroup;
