import { z } from 'zod';
import type { Day, Instant } from '../dates/days';
import { optionalText } from '../text/schemas';

export const reasonSchema = z.object({ reason: optionalText(200) });

export interface Reversal {
  /** The date of the opposite entries. */
  date: Day;
  reason: string;
  userId: string;
  at: Instant;
}

/** Who booked a record, and who took it back. */
export interface Trail {
  createdBy: string;
  createdAt: Instant;
  reversal: Reversal | null;
}

export function peopleOn(trails: Trail[]): string[] {
  return trails.flatMap(({ createdBy, reversal }) => [createdBy, reversal?.userId ?? createdBy]);
}
