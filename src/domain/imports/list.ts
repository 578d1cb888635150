import type { Problem } from '../errors/AppError';

export const LISTS = ['customers', 'employees'] as const;
export type ListName = (typeof LISTS)[number];

export const MAX_LIST_ROWS = 5000;

/** A row is `known` when the company already has that customer or employee. */
export const VERDICTS = ['new', 'refused', 'known'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** What importing a list would do with one of its rows. */
export interface PreviewRow {
  line: number;
  name: string;
  /** What was read from it, for the user to check. */
  summary: string;
  verdict: Verdict;
  /** `heading` is that of the column at fault, when the problem does not name the value itself. */
  refusal: { problem: Problem; heading: string | null } | null;
}
