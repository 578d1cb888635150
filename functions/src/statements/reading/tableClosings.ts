import { byDate } from '../../../../src/domain/dates/days';
import { groupBy } from '../../../../src/domain/lists/groups';
import { type Bani, sumOf } from '../../../../src/domain/money/bani';
import type { Balance, Movement } from '../../../../src/domain/statements/movement';
import { type AmountReader, looksLikeAmount } from '../../files/table/amounts';
import type { Cell } from '../../files/table/grids';
import type { BankLine, BankTable } from './tableLayout';

const CLOSING_LABEL = /^(?:sold (?:contabil )?final(?: cont)?|closing balance)\b:?(.*)/i;

interface ReadLine extends BankLine {
  movement: Movement;
}

/** The figure with the last `Sold final`: in its cell, after it or under it. */
export function statedClosing({ above, rows }: BankTable): Cell | undefined {
  const lines = [...above, ...rows.map(row => row.all)];
  const isLabel = (cell: Cell): boolean => CLOSING_LABEL.test(String(cell));
  const at = lines.findLastIndex(line => line.some(isLabel));
  if (at < 0) {
    return undefined;
  }
  const column = lines[at].findIndex(isLabel);
  const within = String(lines[at][column]).replace(CLOSING_LABEL, '$1');
  return [within, ...lines[at].slice(column + 1), above[at + 1]?.[column] ?? ''].find(
    looksLikeAmount,
  );
}

/** Within one day, only the running balance shows which way the rows run. */
function oldestFirst(lines: ReadLine[], balanceOf: (line: ReadLine) => Bani | null): ReadLine[] {
  const [first, second = first] = lines;
  const order = byDate(first.movement, lines[lines.length - 1].movement);
  const runsForward = balanceOf(second) === (balanceOf(first) ?? 0) + second.movement.amount;
  const isNewestFirst = order === 0 ? balanceOf(first) !== null && !runsForward : order > 0;
  return (isNewestFirst ? lines.toReversed() : lines).toSorted((a, b) =>
    byDate(a.movement, b.movement),
  );
}

/** For each account: the stated balance, else the last running one, else the opening plus the rows. */
export function closingsOf(
  lines: ReadLine[],
  stated: Cell | undefined,
  readAmount: AmountReader,
): Balance[] {
  const figure = (cell: Cell, { line }: ReadLine): Bani | null =>
    looksLikeAmount(cell) ? readAmount(cell, line) : null;
  const balanceOf = (line: ReadLine): Bani | null => figure(line.cells.balance, line);
  const accounts = groupBy(lines, ({ movement }) => `${movement.account} ${movement.currency}`);

  return [...accounts.values()].flatMap(own => {
    const ordered = oldestFirst(own, balanceOf);
    const last = ordered[ordered.length - 1];
    const opening = figure(ordered[0].cells.opening, ordered[0]);
    const amount =
      figure(accounts.size === 1 ? (stated ?? '') : '', last) ??
      balanceOf(last) ??
      (opening === null ? null : opening + sumOf(own, line => line.movement.amount));
    const { account, currency, date } = last.movement;
    return amount === null ? [] : { account, currency, date, amount };
  });
}
