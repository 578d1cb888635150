import { fold } from '../../text/fold';

const NUMBER_WORD = String.raw`(?:nr|no|numar(?:ul)?)(?![a-z])`;
const GAP = String.raw`[\s.:#]*`;

/** Digits after an optional series, but not a date or an amount. */
const NUMBER = String.raw`((?!din|data|nr|no\b|luna)(?:[a-z]{1,6}(?:\d\d[ -]|[ -])?)?(?:20\d\d/)?\d+(?:-\d+|/20\d\d)?)(?![\d.,-]*[.,]\d|\d|/\d\d/)`;

/** Best first. */
const INVOICE_NUMBERS = [
  String.raw`\bseri[ae]${GAP}(?!si\b)([a-z][a-z\d-]{0,7}(?: [a-z\d]{1,4})??)[\s,]*${NUMBER_WORD}${GAP}(?:factur(?:a|ii)${GAP})?(\d+)`,
  String.raw`\bseri[ae]\s?(?:si|/|,)\s?${NUMBER_WORD}(?: factura)?${GAP}${NUMBER}`,
  String.raw`\b${NUMBER_WORD}${GAP}(?:factur(?:a|ii)|document)${GAP}${NUMBER}`,
  String.raw`\b(?:factura|invoice)(?:\s?fiscala)?\s*${NUMBER_WORD}${GAP}${NUMBER}`,
  String.raw`\b(?:factura|invoice)(?:\s?fiscala)?[\s:#]+(?!seri)${NUMBER}(?=\s*$|\s+din\b|\s?/|\t)`,
  String.raw`(?:^|\t)${NUMBER_WORD}${GAP}${NUMBER}\s*(?:din|data|/)`,
  String.raw`^numar${GAP}${NUMBER}$`,
].map(source => new RegExp(source, 'm'));

const TILL_NUMBERS = [
  String.raw`(?<![a-z])(?:bf|8f(?=[:.]))${GAP}(\d{1,8})(?!\d)`,
  String.raw`${NUMBER_WORD}${GAP}b[o0]n(?:\s?fiscal)?${GAP}(\d{1,8})(?!\d)`,
  String.raw`\bb[o0]n(?:\s?fiscal)? ?(?:${NUMBER_WORD}|:|#)${GAP}(\d{1,8})(?![.,]?\d)`,
].map(source => new RegExp(source));

export function invoiceNumber(lines: string[]): string | null {
  return firstMatch(lines, INVOICE_NUMBERS);
}

export function tillNumber(lines: string[]): string | null {
  return firstMatch(lines, TILL_NUMBERS);
}

function firstMatch(lines: string[], patterns: RegExp[]): string | null {
  const text = fold(lines.join('\n'));
  const match = patterns.map(pattern => pattern.exec(text)).find(Boolean);
  return match ? match.slice(1).join(' ').toUpperCase() : null;
}
