import { callable } from '../core/callable';
import { daily } from '../core/daily';

export const settings = callable('settings');

export const deleteAccounts = daily('02:00', async now =>
  (await import('./deleteAccounts')).deleteDueAccounts(now),
);
