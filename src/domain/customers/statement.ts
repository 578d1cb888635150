import type { Instant } from '../dates/days';
import type { Posting } from '../ledger/posting';
import type { Bani } from '../money/bani';

/** What one event of the books did to a customer's balance. */
export interface StatementLine extends Pick<Posting, 'id' | 'kind' | 'date' | 'source' | 'label'> {
  customerId: string;
  isReversal: boolean;
  amount: Bani;
  createdAt: Instant;
}

export function statementLineOf(posting: Posting, createdAt: Instant): StatementLine | null {
  const { id, kind, date, source, label, customerId, isReversal = false } = posting;
  if (!customerId) {
    return null;
  }
  const { receivable = 0, payable = 0 } = posting.movements;
  const amount = receivable - payable;
  return { id, kind, date, source, label, customerId, isReversal, amount, createdAt };
}

export interface BalancedLine extends StatementLine {
  balanceAfter: Bani;
}

/** Works back from the present balance, so that the newest lines need none of the older ones. */
export function withRunningBalance(newestFirst: StatementLine[], balance: Bani): BalancedLine[] {
  let running = balance;
  return newestFirst.map(line => {
    const balanceAfter = running;
    running -= line.amount;
    return { ...line, balanceAfter };
  });
}
