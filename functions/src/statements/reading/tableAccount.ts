import { AppError } from '../../../../src/domain/errors/AppError';
import { LEI } from '../../../../src/domain/money/bani';
import type { Movement } from '../../../../src/domain/statements/movement';
import { isBlank } from '../../files/table/amounts';
import { cellError } from '../../files/table/cellError';
import { looksLikeDay } from '../../files/table/days';
import type { Entry } from './tableEntries';
import type { BankTable } from './tableLayout';
import { ibanIn } from './text';

const CODE = '(RON|LEI|EUR|USD|GBP|CHF|HUF|PLN|CZK|BGN|MDL|SEK|NOK|DKK|CAD|JPY)';
const STATED_CURRENCY = [
  `\\b(?:valut|moned|currency)[^|:]{0,12}?[\\s|:]+${CODE}O?\\b`, // Moneda contului: EUR
  `[|(]${CODE}[|)]`, // alone in a cell, or Debit (EUR)
  `(?:\\d|debit|sum[aă]|amount) ${CODE}\\b`, // after the IBAN, a balance or a heading
  `\\bRO\\d\\dBTRL${CODE}`, // inside BT's IBANs
].map(pattern => new RegExp(pattern, 'i'));

const ACCOUNT_LABEL = /^(num[aă]r cont|nr\.? cont|cod iban|cont iban|iban|cont)\b/i;

function currencyNamed(code: string): string {
  return code.toUpperCase().replace('LEI', LEI);
}

export function ownCurrencyOf({ cells: { currency }, line }: Entry): string | null {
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
export function accountOf({ above, headings }: BankTable): Pick<Movement, 'account' | 'currency'> {
  const title = `|${[...above.flat(), ...Object.values(headings)].join('|')}|`;
  const code = STATED_CURRENCY.map(pattern => pattern.exec(title)?.[1]).find(Boolean);
  return { account: ibanIn(title), currency: currencyNamed(code ?? LEI) };
}

/** The rows under a second title would pass for the first account's, and in its currency. */
export function refuseSecondAccount({ rows }: BankTable, account: string | null): void {
  const labelled = rows.filter(
    ({ all, cells }) => ACCOUNT_LABEL.test(String(all[0])) && !looksLikeDay(cells.date),
  );
  const other = labelled.find(({ all }) => (ibanIn(all.join('|')) ?? account) !== account);
  if (account !== null && other) {
    throw new AppError('statements.secondAccount', { line: other.line });
  }
}
