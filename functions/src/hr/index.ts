import { callable } from '../core/callable';
import { daily } from '../core/daily';

// Filling or closing a month for thousands of people can outlast the default minute.
export const hr = callable('hr', { timeoutSeconds: 300 });

export const refreshEmployeeStatuses = daily('00:05', async now =>
  (await import('./refreshStatuses')).refreshStatuses(now),
);
