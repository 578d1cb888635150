import { EVENT_KINDS, type EventKind } from '../../domain/books/event';
import type { IconName } from '../../theme';

export const EVENT_GROUPS = ['sales', 'costs', 'wages', 'money', 'opening'] as const;
export type EventGroup = (typeof EVENT_GROUPS)[number];

export const EVENT_LOOKS: Record<EventKind, { group: EventGroup; icon: IconName }> = {
  tillSales: { group: 'sales', icon: 'cash-register' },
  otherIncome: { group: 'sales', icon: 'cash-plus' },
  stockUsed: { group: 'sales', icon: 'package-variant' },
  feePaid: { group: 'costs', icon: 'bank-minus' },
  taxPaid: { group: 'costs', icon: 'scale-balance' },
  vatPaid: { group: 'costs', icon: 'percent-outline' },
  vatRefunded: { group: 'costs', icon: 'cash-refund' },
  wagesPaid: { group: 'wages', icon: 'account-cash-outline' },
  wageTaxesPaid: { group: 'wages', icon: 'account-group-outline' },
  sickPayRefunded: { group: 'wages', icon: 'cash-refund' },
  cashDeposited: { group: 'money', icon: 'bank-transfer-in' },
  cashWithdrawn: { group: 'money', icon: 'bank-transfer-out' },
  fundingIn: { group: 'money', icon: 'hand-coin-outline' },
  fundingOut: { group: 'money', icon: 'cash-minus' },
  overpaymentReceived: { group: 'money', icon: 'cash-plus' },
  overpaymentReturned: { group: 'money', icon: 'cash-refund' },
  openingBalance: { group: 'opening', icon: 'flag-outline' },
  oldDebtPaid: { group: 'opening', icon: 'history' },
};

export function kindsIn(group: EventGroup): EventKind[] {
  return EVENT_KINDS.filter(kind => EVENT_LOOKS[kind].group === group);
}
