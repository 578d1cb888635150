import type { CallGroup } from '../calls/definition';

export const efacturaCalls = {} satisfies CallGroup;
