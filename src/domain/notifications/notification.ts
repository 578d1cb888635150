import type { Instant } from '../dates/days';
import type { Bani } from '../money/bani';
import type { RecordRef } from '../records/RecordRef';
import type { NotificationKind } from './kinds';

/** How long a proforma may wait for its fiscal invoice before a reminder. */
export const PROFORMA_REMINDER_DAYS = 3;

/** How far back the list goes. */
export const MAX_NOTIFICATIONS = 400;

/** It holds only ids, so it tells nothing to someone who has since been removed from the company. */
export interface Notification {
  id: string;
  kind: NotificationKind;
  companyId: string;
  subject: RecordRef;
  /** The invoice's receipt, or the post's comment, when it is about one. */
  partId: string | null;
  read: boolean;
  createdAt: Instant;
}

export interface InvoiceFacts {
  fullNumber: string;
  customerName: string;
  amount: Bani;
  /** Since then the proforma was converted, the invoice settled or the receipt reversed. */
  isOutdated: boolean;
}

export interface MentionFacts {
  authorId: string;
  text: string;
  /** Of the author and of those mentioned, by user id. */
  names: Record<string, string>;
}

/** What a notification says, read from its subject for someone who can still open the company. */
export interface Description {
  id: string;
  companyId: string;
  companyName: string;
  facts: InvoiceFacts | MentionFacts;
}
