import type { CallGroup } from '../calls/definition';

export const notificationsCalls = {} satisfies CallGroup;
