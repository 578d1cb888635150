import type { Day } from '../dates/days';
import type { Bani } from '../money/bani';

export type StatementFormat = 'table' | 'mt940' | 'camt';

/** One row of a bank's file. */
export interface Movement {
  /** The company's IBAN, if the file names it. */
  account: string | null;
  /** The day on which the bank booked it. */
  date: Day;
  /** In hundredths of its currency. Money out is negative, and the row's own fee is included. */
  amount: Bani;
  currency: string;
  /** All that the bank says of it, with the other party's name and IBAN. */
  text: string;
  /** Empty unless the file has a place for it. */
  partyName: string;
  /** The bank's own code calls it a charge. */
  isFee: boolean;
}

export interface NewMovement extends Movement {
  /** An earlier statement has a row that could be this one, so only the user can tell. */
  mayRepeat: boolean;
}

export type Balance = Pick<Movement, 'account' | 'date' | 'amount' | 'currency'>;

export interface BankFile {
  format: StatementFormat;
  movements: Movement[];
  /** A file of daily statements has one for each day and account. */
  closings: Balance[];
}
