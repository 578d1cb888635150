import type { z } from 'zod';
import type { Day, Instant } from '../dates/days';
import type { Bani } from '../money/bani';
import type { paymentSchema } from './paymentSchema';

export const METHODS = ['bank', 'cash'] as const;
export type Method = (typeof METHODS)[number];

/** Money that changes hands, in either direction. */
export type Payment = z.infer<typeof paymentSchema>;

/** The chitanță of a cash payment. */
export interface CashReceipt {
  series: string;
  number: number;
  date: Day;
}

/** One of an invoice's numbered slots. Whatever changes how much of it is settled takes one. */
export interface Receipt {
  /** `{invoiceId}-{slot}` */
  id: string;
  invoiceId: string;
  invoiceNumber: string;
  customerId: string;
  customerName: string;
  /** From 1. */
  slot: number;
  kind: 'payment' | 'refund' | 'storno' | 'reversal';
  requestId: string;
  authorId: string;
  date: Day;
  /** Positive for a payment or a storno, negative for a refund. A reversal has the opposite sign. */
  amount: Bani;
  /** Null when no money moved: on a storno, and on its reversal. */
  method: Method | null;
  /** The amounts of this slot and of all before it. */
  settledTotal: Bani;
  cashReceipt: CashReceipt | null;
  /** Only ever true of a payment or a refund. */
  isReversed: boolean;
  /** Null from when a phone records a payment until the server has put it in the books. */
  bookedAt: Instant | null;
}

/** A payment or a refund that has not been reversed. */
export function isStanding(receipt: Receipt): receipt is Receipt & Payment {
  return (receipt.kind === 'payment' || receipt.kind === 'refund') && !receipt.isReversed;
}

export function canBeReversed(receipt: Receipt): receipt is Receipt & Payment {
  return isStanding(receipt) && receipt.bookedAt !== null;
}
