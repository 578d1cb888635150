import { AppError } from '../../../../src/domain/errors/AppError';
import type { Bani } from '../../../../src/domain/money/bani';
import {
  type BankFile,
  BOOKS_CURRENCY,
  type Movement,
} from '../../../../src/domain/statements/movement';
import { haveRowInCommon } from '../../../../src/domain/statements/repeats';
import { fold } from '../../../../src/domain/text/fold';
import {
  amountReader,
  type AmountReader,
  isBlank,
  looksLikeAmount,
} from '../../files/table/amounts';
import { cellError } from '../../files/table/cellError';
import { dayReader, looksLikeDay } from '../../files/table/days';
import { tablesIn } from '../../files/table/readTable';
import { closingsOf, statedClosing } from './tableClosings';
import { entriesOf, type Entry } from './tableEntries';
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

const CODE = '(RON|LEI|EUR|USD|GBP|CHF|HUF|PLN|CZK|BGN|MDL|SEK|NOK|DKK|CAD|JPY)';
const STATED_CURRENCY = [
  `\\b(?:valut|moned|currency)[^|:]{0,12}?[\\s|:]+${CODE}O?\\b`, // Moneda contului: EUR
  `[|(]${CODE}[|)]`, // alone in a cell, or Debit (EUR)
  `(?:\\d|debit|sum[aă]|amount) ${CODE}\\b`, // after the IBAN, a balance or a heading
  `\\bRO\\d\\dBTRL${CODE}`, // inside BT's IBANs
].map(pattern => new RegExp(pattern, 'i'));

const ACCOUNT_LABEL = /^(num[aă]r cont|nr\.? cont|cod iban|cont iban|iban|cont)\b/i;

const DEBIT = /^(d|db|dr|debit)$/;
const OUTGOING = /^(plat[ai]|iesir|cheltui|cumparar|retrager|comision|debitar|out\b|expense)/;

function currencyNamed(code: string): string {
  return code.toUpperCase().replace('LEI', BOOKS_CURRENCY);
}

function ownCurrencyOf({ cells: { currency }, line }: Entry): string | null {
  // `Valuta` can also head the value date.
  if (isBlank(currency) || looksLikeDay(currency)) {
    return null;
  }
  const code = /^([a-z]{3})o?\.?$/i.exec(String(currency));
  if (!code) {
    throw cellError('statements.unknownCurrency', currency, line);
  }
  return currencyNamed(code[1]);
}

/** What the title and the header say of all the rows. A file that names no currency is in lei. */
function accountOf({ above, headings }: BankTable): Pick<Movement, 'account' | 'currency'> {
  const title = `|${[...above.flat(), ...Object.values(headings)].join('|')}|`;
  const code = STATED_CURRENCY.map(pattern => pattern.exec(title)?.[1]).find(Boolean);
  return { account: ibanIn(title), currency: currencyNamed(code ?? BOOKS_CURRENCY) };
}

/** The rows under a second title would pass for the first account's, and in its currency. */
function refuseSecondAccount({ rows }: BankTable, account: string | null): void {
  const labelled = rows.filter(
    ({ all, cells }) => ACCOUNT_LABEL.test(String(all[0])) && !looksLikeDay(cells.date),
  );
  const other = labelled.find(({ all }) => (ibanIn(all.join('|')) ?? account) !== account);
  if (account !== null && other) {
    throw new AppError('statements.secondAccount', { line: other.line });
  }
}

function signedAmountReader(entries: Entry[], read: AmountReader): (entry: Entry) => Bani {
  // Some banks put a minus on every debit. With the others, a minus takes a debit back.
  const debits = entries.map(({ cells, line }) => read(cells.debit, line));
  const hasMinus =
    debits.filter(debit => debit < 0).length > debits.filter(debit => debit > 0).length;
  // Where no amount has a sign, only words tell which money went out.
  const isSigned = entries.some(
    ({ cells, line }) => looksLikeAmount(cells.amount) && read(cells.amount, line) < 0,
  );

  return ({ cells: { debit, credit, amount, amountWithFee, fee, side, kind }, line }) => {
    if (!isBlank(debit) || !isBlank(credit)) {
      return read(credit, line) + (hasMinus ? 1 : -1) * read(debit, line);
    }
    if (!isBlank(amountWithFee)) {
      return read(amountWithFee, line);
    }
    const stated = read(amount, line);
    const word = fold(String(side || kind));
    const isDebit = DEBIT.test(word) || (!isSigned && OUTGOING.test(word));
    return (isDebit ? -Math.abs(stated) : stated) - Math.abs(read(fee, line));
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
  const amountOf = signedAmountReader(entries, readAmount);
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
