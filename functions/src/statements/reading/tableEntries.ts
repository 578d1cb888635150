import { AppError } from '../../../../src/domain/errors/AppError';
import { wordsOf } from '../../../../src/domain/text/fold';
import { isBlank, looksLikeAmount } from '../../files/table/amounts';
import { looksLikeDay } from '../../files/table/days';
import type { Cell } from '../../files/table/grids';
import { refuseIfTooWide } from '../../files/table/readTable';
import type { BankLine } from './tableLayout';

const NOT_BOOKED =
  /^(pending|declined|rejected|failed|reverted|cancel|in asteptare|in curs|respins|refuzat|anulat|blocat)/;
const COMPLETED = /^completed$/;
const SUMMARY = /^(sold|total|subtotal|grand total|rulaj|(opening|closing) balance)/;
/** Stricter, since a dated line can be a payment to a firm called Total. */
const DATED_SUMMARY =
  /^(sold|rulaje?|(sub)?total|(opening|closing) balance)( (contabil|initial|final|anterior|precedent|disponibil|rulaje?|total|general|zi|zilnic|luna|perioada|cont|(debit|credit)(or)?|la|data|de|\d+))*$/;

/** A payment's own line, with the text of the undated lines that continue it. */
export interface Entry extends BankLine {
  more: string[];
}

function says(pattern: RegExp, cell: Cell): boolean {
  return cell !== '' && pattern.test(wordsOf(String(cell)).join(' '));
}

function isMoney(cell: Cell): boolean {
  return looksLikeAmount(cell) && /[1-9]/.test(String(cell));
}

function isPayment({ cells, all, line }: BankLine): boolean {
  const { date, startedOn, state, details, debit, credit, amount, fee } = cells;
  const sums = [debit, credit, amount, isMoney(fee) ? fee : ''];
  if (says(NOT_BOOKED, state) || (date === '' && state === '' && startedOn !== '')) {
    return false;
  }
  if (!looksLikeDay(date)) {
    // Money with no readable date counts as a payment, so that it is refused rather than lost.
    const hasMoney = sums.some(isMoney);
    return hasMoney && (date !== '' || details !== '') && !all.some(cell => says(SUMMARY, cell));
  }
  if (says(DATED_SUMMARY, details)) {
    return false;
  }
  if (sums.every(isBlank) && details !== '') {
    throw new AppError('statements.noAmount', { line });
  }
  return !sums.every(isBlank);
}

/** Revolut has many states, and books a row in only one of them. */
function withoutUncompleted(lines: BankLine[]): BankLine[] {
  const isCompleted = ({ cells }: BankLine): boolean => says(COMPLETED, cells.state);
  return lines.some(isCompleted)
    ? lines.filter(line => line.cells.state === '' || isCompleted(line))
    : lines;
}

/** Leaves out totals, page footers and what the bank has not booked. */
export function entriesOf(lines: BankLine[]): Entry[] {
  const entries: Entry[] = [];
  for (const line of withoutUncompleted(lines)) {
    const { details, date, debit, credit, amount, fee, balance } = line.cells;
    if (details !== '' && [date, debit, credit, amount, balance].every(isBlank) && !isMoney(fee)) {
      entries.at(-1)?.more.push(String(details));
    } else if (isPayment(line)) {
      refuseIfTooWide(line);
      entries.push({ ...line, more: [] });
    }
  }
  return entries;
}
