import { AppError } from '../../../../src/domain/errors/AppError';
import type { Bani } from '../../../../src/domain/money/bani';
import { type AmountReader, isBlank, looksLikeAmount } from '../../files/table/amounts';
import type { Entry } from './tableEntries';
import type { BankTable } from './tableLayout';

export type AmountOf = (entry: Entry) => Bani;

/** How many steps of the running balance the amounts explain, whichever way the rows run. */
function stepsExplained(
  { rows }: BankTable,
  byLine: Map<number, Bani>,
  read: AmountReader,
): number {
  const steps = rows
    .filter(({ cells }) => looksLikeAmount(cells.balance))
    .map(({ cells, line }) => ({ balance: read(cells.balance, line), amount: byLine.get(line) }));
  const countIn = (ordered: typeof steps): number =>
    ordered.slice(1).filter(({ balance, amount }, at) => balance - ordered[at].balance === amount)
      .length;
  return Math.max(countIn(steps), countIn(steps.toReversed()));
}

function isReadFromTotal({ debit, credit, amountWithFee }: Entry['cells']): boolean {
  return isBlank(debit) && isBlank(credit) && !isBlank(amountWithFee);
}

/** Takes each row's fee off its amount, unless the balance shows that the amounts hold the fees. */
export function withFees(
  statedOf: AmountOf,
  table: BankTable,
  entries: Entry[],
  read: AmountReader,
): AmountOf {
  const feeOf: AmountOf = ({ cells, line }) =>
    isReadFromTotal(cells) ? 0 : Math.abs(read(cells.fee, line));
  const charged = entries.filter(entry => feeOf(entry) > 0);
  if (charged.length === 0) {
    return statedOf;
  }
  const lessFee: AmountOf = entry => statedOf(entry) - feeOf(entry);
  const [ifHeld, ifApart] = [statedOf, lessFee].map(amountOf =>
    stepsExplained(table, new Map(entries.map(entry => [entry.line, amountOf(entry)])), read),
  );
  // A debit equal to its fee may be that fee, written twice.
  const unclear = charged.find(
    entry => Math.abs(read(entry.cells.debit, entry.line)) === feeOf(entry),
  );
  if (unclear && ifHeld === ifApart) {
    throw new AppError('statements.feeUnclear', { line: unclear.line });
  }
  // A row with nothing but a fee has no amount to hold it.
  return ifHeld > ifApart ? entry => statedOf(entry) || lessFee(entry) : lessFee;
}
