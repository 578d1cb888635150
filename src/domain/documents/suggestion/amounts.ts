import type { Bani } from '../../money/bani';
import { squash } from './labels';

/** The first pattern that fits a label says what its amounts are. */
const LABELS = [
  ['payable', /totaldeplata.*sold|sold(total|final|deplata)/],
  ['balance', /sold|restant|anterio|preceden|neachitat/],
  ['net', /faratva|subtotal|baza|impozabil|excl(usiv)?(tva|vat)/],
  ['other', /exceptat|scutit/],
  ['vat', /(?<!cu|incl|inclusiv)tva(?!inclus)|(^|total)(vat|taxe)/],
  ['invoiced', /factur(a|ii)curent|(total(de)?(plata)?|valoarea?(totala)?)factur|totallunacurent/],
  ['change', /^rest(lei|ron|deplata|$)/],
  ['other', /discount|reducer|economis|puncte/],
  ['payable', /deplata(lei|ron)?$|total(de)?plata|totalgeneral|deachitat|amountdue/],
  ['total', /total/],
  ['card', /^card|cartecredit|platamoderna|plata(cu)?card|^voucher|^tichet/],
  ['cash', /numerar|cash/],
] as const;

export type AmountKind = (typeof LABELS)[number][0] | 'unlabelled';

/** A label and the amounts that follow it on its line. */
export interface Entry {
  kind: AmountKind;
  amounts: Bani[];
}

/** Two decimals after either mark, and not part of a date, a percentage or a longer number. */
const AMOUNT = /((?<!\d[.,]?)-?(?:\d{1,3}(?:[.,]\d{3}){1,2}|\d{1,9})[.,] ?\d{2}(?![.,/-]?\d|\s*%))/;
const FOREIGN_CURRENCY = /\b(eur|euro|usd|gbp|chf|huf)\b|[€$£]/i;
const FOREIGN_BESIDE_LEI = new RegExp(
  String.raw`-?\d[\d.,]* ?(?:${FOREIGN_CURRENCY.source})(?=\s+-?\d[\d.,]* ?(?:lei|ron)\b)`,
  'gi',
);
const WHOLE_LEI = /(?<![\d.,] ?)(\d{1,3}(?:\.\d{3})+|\d+)(?= ?(?:lei|ron)\b)/gi;

const AMOUNTS_AT_AN_END = 40;

export function entriesOf(lines: string[]): Entry[] {
  return lines
    .map(line => line.replace(FOREIGN_BESIDE_LEI, ''))
    .filter(line => !FOREIGN_CURRENCY.test(line))
    .flatMap(line => {
      const parts = mendDigits(line).split(AMOUNT);
      const entries: Entry[] = [];
      for (let i = 0; i < parts.length; i += 2) {
        const kind = kindOf(squash(parts[i]));
        if (i === 0 || kind !== 'unlabelled') {
          entries.push({ kind, amounts: [] });
        }
        if (i + 1 < parts.length) {
          entries[entries.length - 1].amounts.push(Number(parts[i + 1].replace(/[., ]/g, '')));
        }
      }
      return entries;
    });
}

/** A label that stands alone takes the bare amounts under it or over it. */
export function amountsOf(entries: Entry[], kind: AmountKind): Bani[] {
  const isBare = (i: number): boolean => entries[i]?.kind === 'unlabelled';
  const isAlone = (i: number): boolean =>
    entries[i]?.amounts.length === 0 && entries[i].kind !== 'other' && !isBare(i);
  const amounts = entries.flatMap((entry, i) => {
    if (entry.kind !== kind) {
      return [];
    }
    // In a list of labels, nothing shows which of them the next amount belongs to.
    const borrows = isAlone(i) && !isAlone(i - 1) && !isAlone(i + 1);
    return borrows
      ? [i + 1, i - 1]
          .filter(isBare)
          .slice(0, 1)
          .flatMap(near => entries[near].amounts)
      : entry.amounts;
  });
  return endsOf(amounts);
}

/** Amounts are tried against each other, so a very long paper gives only its first and its last. */
export function endsOf(amounts: Bani[]): Bani[] {
  return amounts.filter((_, i) => i < AMOUNTS_AT_AN_END || i >= amounts.length - AMOUNTS_AT_AN_END);
}

/** A total in lei settles it, whatever conversion is printed beside it. */
export function isInForeignCurrency(lines: string[]): boolean {
  const about = (label: RegExp): string[] =>
    lines
      .map(line => line.replace(FOREIGN_BESIDE_LEI, ''))
      .filter(line => label.test(squash(line)) && !/echivalent/i.test(line));
  const isForeign = (line: string): boolean => FOREIGN_CURRENCY.test(line);
  const hasTotalInLei = about(/(total|plata|factura|curenta)\d*(lei|ron)/).some(
    line => !isForeign(line),
  );
  return (
    !hasTotalInLei && about(/total|deplata|moneda|valuta(?!r)|currency|pretunitar/).some(isForeign)
  );
}

function kindOf(label: string): AmountKind {
  if (/^(lei|ron)?$/.test(label)) {
    return 'unlabelled';
  }
  return LABELS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'other';
}

function mendDigits(line: string): string {
  const mended = line
    .replace(/\b\d[\dOl]*[.,][\dOl]{2}\b/g, amount =>
      amount.replaceAll('O', '0').replaceAll('l', '1'),
    )
    .replace(/(?<=\d) (?=,\d\d\b)/g, '')
    .replace(/(?<=^|\t)\d{1,3}( \d{3})+(?=[.,]\d\d(\t|$))/g, withoutSpaces);
  // In an item's row `2 150,00` is a quantity and a price, but in a total it is one amount.
  return /total|tva|deplata|sold|valoare/.test(squash(line))
    ? mended
        .replace(/(?<![\d.,/-])\d{1,3}([ \u00a0]\d{3})+(?=[.,]\d\d)/g, withoutSpaces)
        .replace(WHOLE_LEI, '$1,00')
    : mended;
}

function withoutSpaces(digits: string): string {
  return digits.replace(/\s/g, '');
}
