import type { Month } from '../dates/months';
import type { Gist } from './post';

/** What waits for someone in one company. */
export interface Attention {
  companyId: string;
  unreadPosts: number;
  overdueInvoices: number;
  documentsToConfirm: number;
  /** A past month whose attendance is still open. */
  monthToClose: Month | null;
}

export function needsAttention(attention: Attention): boolean {
  const { unreadPosts, overdueInvoices, documentsToConfirm, monthToClose } = attention;
  return unreadPosts + overdueInvoices + documentsToConfirm > 0 || monthToClose !== null;
}

/** The gist of a post, with what it takes to show it outside its company. */
export type Activity = Gist & {
  id: string;
  companyId: string;
  companyName: string;
  /** Of the author and of those mentioned, by user id. */
  names: Record<string, string>;
};
