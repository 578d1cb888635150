import { AppError } from '../../../../src/domain/errors/AppError';
import type { Bani } from '../../../../src/domain/money/bani';
import type { BankFile, Movement } from '../../../../src/domain/statements/movement';
import { haveRowInCommon } from '../../../../src/domain/statements/repeats';
import { fold } from '../../../../src/domain/text/fold';
import {
  amountReader,
  type AmountReader,
  isBlank,
  looksLikeAmount,
} from '../../files/table/amounts';
import { dayReader } from '../../files/table/days';
import { tablesIn } from '../../files/table/readTable';
import { accountOf, ownCurrencyOf, refuseSecondAccount } from './tableAccount';
import { closingsOf, statedClosing } from './tableClosings';
import { entriesOf, type Entry } from './tableEntries';
import { type AmountOf, withFees } from './tableFees';
import { BANK_LAYOUT, type BankTable } from './tableLayout';
import { ibanIn, wording } from './text';

const MONEY_COLUMNS = [
  'debit',
  'credit',
  'amount',
  'fee',
  'amountWithFee',
  'balance',
  'opening',
] as const;

const DEBIT = /^(d|db|dr|debit)$/;
const OUTGOING = /^(plat[ai]|iesir|cheltui|cumparar|retrager|comision|debitar|out\b|expense)/;

function signedAmountReader(entries: Entry[], read: AmountReader): AmountOf {
  // Some banks put a minus on every debit. With the others, a minus takes a debit back.
  const debits = entries.map(({ cells, line }) => read(cells.debit, line));
  const hasMinus =
    debits.filter(debit => debit < 0).length > debits.filter(debit => debit > 0).length;
  // Where no amount has a sign, only words tell which money went out.
  const isSigned = entries.some(
    ({ cells, line }) => looksLikeAmount(cells.amount) && read(cells.amount, line) < 0,
  );

  return ({ cells: { debit, credit, amount, amountWithFee, side, kind }, line }) => {
    if (!isBlank(debit) || !isBlank(credit)) {
      return read(credit, line) + (hasMinus ? 1 : -1) * read(debit, line);
    }
    if (!isBlank(amountWithFee)) {
      return read(amountWithFee, line);
    }
    const stated = read(amount, line);
    const word = fold(String(side || kind));
    const isDebit = DEBIT.test(word) || (!isSigned && OUTGOING.test(word));
    return isDebit ? -Math.abs(stated) : stated;
  };
}

function wordingOf({ cells, more }: Entry, amount: Bani): Pick<Movement, 'text' | 'partyName'> {
  const { details, kind, reference, party, payer, payee, partyIban, payerIban, payeeCode } = cells;
  const labelled = more.map(
    text => /^(?:ordonator|beneficiar|tranzactie la|terminal) ?:(.+)/i.exec(text)?.[1],
  );
  const name = party || (amount > 0 ? payer : payee) || labelled.find(Boolean) || '';
  const said = [details || kind, more.join(' '), reference];
  const iban = (amount > 0 && payerIban) || partyIban;
  return wording(said.map(String), String(name), [iban, payeeCode].map(String));
}

function readSheet(table: BankTable): Omit<BankFile, 'format'> {
  const whole = accountOf(table);
  refuseSecondAccount(table, whole.account);
  const entries = entriesOf(table.rows);
  const closing = statedClosing(table);
  const readAmount = amountReader([
    closing ?? '',
    ...entries.flatMap(({ cells }) => MONEY_COLUMNS.map(column => cells[column])),
  ]);
  const amountOf = withFees(signedAmountReader(entries, readAmount), table, entries, readAmount);
  // Only Raiffeisen has this column, and it writes the day first, between slashes.
  const trustsSlashes = 'payeeCode' in table.headings;
  const titleWords = table.above.flat().join(' ').split(' ');
  const readDay = dayReader([...titleWords, ...entries.map(({ cells }) => cells.date)], {
    trustsSlashes,
  });

  const lines = entries.map(entry => {
    const { cells, line } = entry;
    const amount = amountOf(entry);
    const movement: Movement = {
      account: ibanIn(String(cells.account)) ?? whole.account,
      currency: ownCurrencyOf(entry) ?? whole.currency,
      date: readDay(cells.date, line),
      amount,
      isFee: /^(fee|comision)$/i.test(String(cells.kind)),
      ...wordingOf(entry, amount),
    };
    return { ...entry, movement };
  });
  return {
    movements: lines.map(line => line.movement),
    closings: closingsOf(lines, closing, readAmount),
  };
}

/** A workbook can have a sheet for each month or account. */
export async function readBankTable(bytes: Buffer): Promise<BankFile> {
  const sheets: Omit<BankFile, 'format'>[] = [];
  for await (const table of tablesIn(bytes, BANK_LAYOUT)) {
    const sheet = readSheet(table);
    if (sheets.some(({ movements }) => haveRowInCommon(movements, sheet.movements))) {
      throw new AppError('statements.sheetsOverlap');
    }
    sheets.push(sheet);
  }
  return {
    format: 'table',
    movements: sheets.flatMap(sheet => sheet.movements),
    closings: sheets.flatMap(sheet => sheet.closings),
  };
}
