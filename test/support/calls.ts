import { calls } from '../../src/domain/calls/list';

export const ALL_CALLS = Object.entries(calls).flatMap(([area, group]) =>
  Object.entries(group).map(([action, definition]) => ({
    ...definition,
    area,
    action,
    name: `${area}.${action}`,
  })),
);
