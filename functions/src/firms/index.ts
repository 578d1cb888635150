import { callable } from '../core/callable';
import { daily } from '../core/daily';

export const firms = callable('firms');

export const expireInvitations = daily('02:30', async now =>
  (await import('./invitations')).deleteExpiredInvitations(now),
);
