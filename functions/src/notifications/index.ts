import { callable } from '../core/callable';
import { daily } from '../core/daily';

export const notifications = callable('notifications');

export const reminders = daily('08:00', async now =>
  (await import('./reminders')).sendReminders(now),
);
