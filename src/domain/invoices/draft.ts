import { z } from 'zod';
import { dayInBucharest } from '../dates/bucharest';
import type { Day, Instant } from '../dates/days';
import { parseOrRefuse } from '../errors/validation';
import type { Bani } from '../money/bani';
import { optionalText } from '../text/schemas';
import { movedTo } from './compose';
import { contentSchema } from './content';
import { lineSchema, MAX_DESCRIPTION } from './lines';
import { totalOf } from './totals';
import type { TypedInvoice } from './typedInvoice';
import { readableLines } from './typedLine';

/** A form saved as it stood, finished or not. It has no number, and only its owner changes it. */
export interface Draft extends TypedInvoice {
  id: string;
  ownerId: string;
  /** Of the lines that can be read so far. */
  grossTotal: Bani;
  savedAt: Instant;
}

/** A draft to save or, when it is null, to delete. */
export interface DraftChange {
  id: string;
  draft: Draft | null;
}

const typedFigure = z.string().max(30);

const savedLinesSchema = z.array(
  lineSchema.extend({
    description: optionalText(MAX_DESCRIPTION),
    qty: typedFigure,
    unitPrice: typedFigure,
    discountPercent: typedFigure,
  }),
);

/** Any field may be unfinished, but none too long. */
const savedSchema = contentSchema.extend({
  customerId: z.string(),
  customerName: z.string(),
  series: z.string(),
  lines: savedLinesSchema,
});

export function draftOf(
  typed: TypedInvoice,
  sellerPaysVat: boolean,
  mark: Pick<Draft, 'id' | 'ownerId' | 'savedAt'>,
): Draft {
  const { grossTotal } = totalOf(readableLines(typed.lines, sellerPaysVat));
  return { ...parseOrRefuse(savedSchema, typed), ...mark, grossTotal };
}

/** A draft that was dated the day of its saving moves on to today. */
export function resume(draft: Draft, today: Day): TypedInvoice {
  const wasBackdated = draft.issueDate < dayInBucharest(draft.savedAt);
  return {
    ...draft,
    ...movedTo(wasBackdated ? draft.issueDate : today, draft),
    // The rules cannot look inside a list, so the lines that another phone wrote are checked here.
    lines: savedLinesSchema.catch([]).parse(draft.lines),
  };
}

/** The drafts as they will be once the waiting changes, oldest first, have arrived. */
export function withChanges(saved: Draft[], changes: DraftChange[]): Draft[] {
  return changes.reduce((drafts, { id, draft }) => {
    const others = drafts.filter(other => other.id !== id);
    return draft ? [draft, ...others] : others;
  }, saved);
}
