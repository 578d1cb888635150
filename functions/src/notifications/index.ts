import { callable } from '../core/callable';

export const notifications = callable('notifications');
