import type { CallGroup } from '../calls/definition';

export const settingsCalls = {} satisfies CallGroup;
