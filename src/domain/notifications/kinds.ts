export const NOTIFICATION_KINDS = ['issue_fiscal', 'receipt', 'overdue', 'mention'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
