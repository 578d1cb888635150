import type { notifications as romanian } from '../ro/notifications';
import type { Translation } from '../Translation';

export const notifications: Translation<typeof romanian> = {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  emptyTitle: 'No notifications',
  empty: 'Receipts, overdue invoices, proformas to invoice and mentions are announced here.',
  titles: {
    issue_fiscal: 'Issue the invoice for {{name}}',
    receipt: 'Receipt for {{name}}',
    overdue: 'Invoice {{name}} is overdue',
    mention: '{{name}} mentioned you',
  },
  outdated: { issue_fiscal: 'Resolved', receipt: 'Reversed', overdue: 'Resolved' },
};
