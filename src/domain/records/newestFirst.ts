import type { Day, Instant } from '../dates/days';

// Time counted backwards. Ids that begin with it sort the newest first, so a list or a search needs
// no `orderBy`, and so no composite index.

export function dayKey(day: Day): string {
  return String(99_999_999 - Number(day.replace(/-/g, '')));
}

export function instantKey(instant: Instant): string {
  return String(9_999_999_999_999 - instant);
}
