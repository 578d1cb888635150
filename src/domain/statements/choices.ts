import { EVENT_SHAPES } from '../books/event';
import { eventKindsFor, type Match } from './match';
import { usualWageMonth } from './matching/purpose';
import type { BankRow } from './statement';

/** All that the user can say a row is, each as it starts out. */
export function choicesFor(row: BankRow): Match[] {
  const papers = row.amount > 0 ? (['invoices', 'purchases'] as const) : (['purchases'] as const);
  return [
    ...(row.match?.kind === 'recorded' ? [row.match] : []),
    ...papers.map(kind => ({ kind, parts: [] })),
    ...eventKindsFor(row).map((event): Match => ({
      kind: 'event',
      event,
      wageMonth: EVENT_SHAPES[event].extras.includes('wageMonth') ? usualWageMonth(row) : null,
    })),
    { kind: 'transfer' },
    { kind: 'leftOut' },
  ];
}
