import type { Bani } from '../../../../src/domain/money/bani';
import {
  type BankFile,
  BOOKS_CURRENCY,
  type Movement,
} from '../../../../src/domain/statements/movement';
import { amountReader, type AmountReader, isBlank } from '../../files/table/amounts';
import { cellError } from '../../files/table/cellError';
import { dayReader, looksLikeDay } from '../../files/table/days';
import { readTable } from '../../files/table/readTable';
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

function signedAmountReader(entries: Entry[], read: AmountReader): (entry: Entry) => Bani {
  // Some banks put a minus on every debit. With the others, a minus takes a debit back.
  const debits = entries.map(({ cells, line }) => read(cells.debit, line));
  const hasMinus =
    debits.filter(debit => debit < 0).length > debits.filter(debit => debit > 0).length;

  return ({ cells: { debit, credit, amount, amountWithFee, fee, side, kind }, line }) => {
    if (!isBlank(debit) || !isBlank(credit)) {
      return read(credit, line) + (hasMinus ? 1 : -1) * read(debit, line);
    }
    if (!isBlank(amountWithFee)) {
      return read(amountWithFee, line);
    }
    const stated = read(amount, line);
    const isDebit = /^(d|db|dr|debit)$/i.test(String(side || kind));
    return (isDebit ? -Math.abs(stated) : stated) - Math.abs(read(fee, line));
  };
}

function wordingOf({ cells, more }: Entry, amount: Bani): Pick<Movement, 'text' | 'partyName'> {
  const { details, kind, reference, party, payer, payee, partyIban, payeeCode } = cells;
  const labelled = more.map(
    text => /^(?:ordonator|beneficiar|tranzactie la|terminal) ?:(.+)/i.exec(text)?.[1],
  );
  const name = party || (amount > 0 ? payer : payee) || labelled.find(Boolean) || '';
  const said = [details || kind, more.join(' '), reference];
  return wording(said.map(String), String(name), [partyIban, payeeCode].map(String));
}

export async function readBankTable(bytes: Buffer): Promise<BankFile> {
  const table = await readTable(bytes, BANK_LAYOUT);
  const entries = entriesOf(table.rows);
  const whole = accountOf(table);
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
    format: 'table',
    movements: lines.map(line => line.movement),
    closings: closingsOf(lines, closing, readAmount),
  };
}
