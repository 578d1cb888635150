import type { Day } from '../dates/days';
import { type Bani, sumOf } from '../money/bani';
import { isStanding, type Payment, type Receipt } from './receipt';
import type { Settlement } from './slots';

interface CashLaw {
  from: Day;
  business: Bani;
  individual: Bani;
  source: string;
}

/** Newest first. */
const CASH_LAWS: CashLaw[] = [
  {
    from: '2015-05-09',
    business: 500_000,
    individual: 1_000_000,
    source: 'Law 70/2015 art. 3 and 4',
  },
];

interface CeilingBreach {
  /** The ceiling holds for one customer's day, and for one invoice, which may not be split. */
  scope: 'day' | 'invoice';
  ceiling: Bani;
  total: Bani;
}

/** `sameDay` holds the customer's receipts of the payment's date, on any invoice. */
export function findCeilingBreach(
  payment: Payment & Pick<Receipt, 'kind'>,
  { invoice, slots }: Settlement,
  sameDay: Receipt[],
): CeilingBreach | null {
  const law = CASH_LAWS.find(({ from }) => from <= payment.date);
  if (!law || payment.method !== 'cash') {
    return null;
  }
  const ceiling = invoice.buyer.fiscalCode === null ? law.individual : law.business;
  const isAlike = (receipt: Receipt): boolean =>
    receipt.method === 'cash' && receipt.kind === payment.kind && isStanding(receipt);
  const totalWith = (earlier: Receipt[]): Bani =>
    sumOf([payment, ...earlier.filter(isAlike)], ({ amount }) => Math.abs(amount));
  const totals: CeilingBreach[] = [
    { scope: 'day', ceiling, total: totalWith(sameDay) },
    { scope: 'invoice', ceiling, total: totalWith(slots) },
  ];
  return totals.find(({ total }) => total > ceiling) ?? null;
}
