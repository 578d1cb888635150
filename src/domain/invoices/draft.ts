import { z } from 'zod';
import { dayInBucharest } from '../dates/bucharest';
import type { Day, Instant } from '../dates/days';
import type { Bani } from '../money/bani';
import { movedTo } from './compose';
import { lineSchema } from './lines';
import { typedFieldsOf, type TypedInvoice } from './typedInvoice';

/** A form saved as it stood, finished or not. It has no number, and only its owner changes it. */
export interface Draft extends TypedInvoice {
  id: string;
  ownerId: string;
  /** Empty, like `customerId`, until one is chosen. */
  customerName: string;
  /** Of the lines that can be read so far. */
  grossTotal: Bani;
  savedAt: Instant;
}

/** A draft to save or, when it is null, to delete. */
export interface DraftChange {
  id: string;
  draft: Draft | null;
}

/** The rules cannot look inside a list, so the lines that another phone wrote are checked here. */
const savedLinesSchema = z
  .array(
    lineSchema.extend({
      description: z.string(),
      qty: z.string(),
      unitPrice: z.string(),
      discountPercent: z.string(),
    }),
  )
  .catch([]);

/** A draft that was dated the day of its saving moves on to today. */
export function resume(draft: Draft, today: Day): TypedInvoice {
  const wasBackdated = draft.issueDate < dayInBucharest(draft.savedAt);
  return {
    ...typedFieldsOf(draft),
    ...movedTo(wasBackdated ? draft.issueDate : today, draft),
    lines: savedLinesSchema.parse(draft.lines),
  };
}

/** The drafts as they will be once the waiting changes, oldest first, have arrived. */
export function withChanges(saved: Draft[], changes: DraftChange[]): Draft[] {
  return changes.reduce((drafts, { id, draft }) => {
    const others = drafts.filter(other => other.id !== id);
    return draft ? [draft, ...others] : others;
  }, saved);
}
