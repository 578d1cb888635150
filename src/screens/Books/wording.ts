import type { TFunction } from 'i18next';
import type { BadgeProps } from '../../components';
import {
  isCreditNote,
  isOverdue,
  type Purchase,
  standingPayments,
} from '../../domain/books/purchase';
import type { Day } from '../../domain/dates/days';

const TONES = {
  unpaid: 'info',
  partlyPaid: 'warning',
  overdue: 'negative',
  paid: 'positive',
  credit: 'special',
  creditSettled: 'positive',
  reversed: 'neutral',
} as const;

function standingOf(purchase: Purchase, today: Day): keyof typeof TONES {
  if (isCreditNote(purchase) && purchase.status !== 'reversed') {
    return purchase.status === 'open' ? 'credit' : 'creditSettled';
  }
  if (purchase.status !== 'open') {
    return purchase.status;
  }
  if (isOverdue(purchase, today)) {
    return 'overdue';
  }
  return standingPayments(purchase).length > 0 ? 'partlyPaid' : 'unpaid';
}

export function badgeOf(t: TFunction, purchase: Purchase, today: Day): BadgeProps {
  const standing = standingOf(purchase, today);
  return { label: t(`books.purchase.statuses.${standing}`), tone: TONES[standing] };
}
