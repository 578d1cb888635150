import {
  type FiscalCode,
  isValidFiscalCode,
  normaliseFiscalCode,
} from '../../identifiers/fiscalCode';
import { fold } from '../../text/fold';
import { squash } from './labels';
import type { OwnCompany } from './types';

type Role = 'supplier' | 'buyer';

interface Party {
  name: string;
  role?: Role;
}

/** A word that heads a party's details, unlike the one in `Cod client` or `CIF client`. */
const HEADING =
  /(?<!(?:cod|cont|cif|cui|id|nr)\.?\s?)\b(furnizor|v[aâă]nz[aă]tor|prestator|emitent|supplier|seller|client|cump[aă]r[aă]tor|beneficiar|c[aă]tre(?=\s?:)|customer|buyer|bill to)\b/i;
const BUYER = /client|cumparator|beneficiar|catre|customer|buyer|bill ?to/;
const BUYER_HEADING = new RegExp(`^(${BUYER.source}) ?(:|$)`);
const LINES_UNDER_A_HEADING = 3;

const FIRM =
  /[\p{Lu}\d][^\t:|,]*?(?:S\.?\s?R\.?\s?L|\s(?:PERSOAN[AĂ] FIZIC[AĂ] AUTORIZAT[AĂ]|[IÎ]NTREPRINDERE INDIVIDUAL[AĂ]|R\.A|S\.?A|P\.?F\.?A|S\.?C\.?S|S\.?N\.?C|[IÎ]\.I))\.?(?!\p{L})|(?:CABINET|Cabinet) [^\t:|,\d]+/gu;

const MISREAD_SRL = /\b(5RL|SR[UI1])\b/g;
const BEFORE_A_NAME = /^((Nume|Denumire) )?(S\.C\.\s?|SC\s)?/;

const CODE_IN_THOUSANDS = /(?<![\d.,])\d\d?([ .])\d{3}\1\d{3}(?![\d.,]?\d)/g;
const CODE_LABEL =
  /\bc\.?[il1]\.?f|\bc\.?u\.?[il1]|\bc\.?f|(?:c[o0]d|are)\s?f[il1]scala?|unic\s?de\s?inregistrare|cod\s?(?:unic|tva)/;
const CODE = new RegExp(
  String.raw`(?:(?:${CODE_LABEL.source})[\s.:;]*(?:r\s?[o0q]\s?)?|\br[o0]\s?(?=\d{5}))(\d[\do]{2,10})(?![\da-z]|[.,]\d)`,
  'g',
);

export function isIssuedBy(company: OwnCompany, lines: string[]): boolean {
  const parties = partiesOf(lines);
  const own = parties.find(party => isNamed(party, company));
  if (own?.role) {
    return own.role === 'supplier';
  }
  // Under a letterhead or a former name, the issuer is whoever stands alone above the buyer.
  const buyerAt = lines.findIndex(line => BUYER_HEADING.test(fold(line)));
  const above = lines.slice(0, Math.max(0, buyerAt));
  const codes = above.flatMap(codesIn);
  const names = partiesOf(above);
  const hasOtherSupplier = parties.slice(names.length).some(party => party.role === 'supplier');
  const isOwn =
    codes.length > 0
      ? codes.every(code => code === company.fiscalCode)
      : names.some(party => isNamed(party, company));
  return names.length === 1 && isOwn && !hasOtherSupplier && (!own || isNamed(names[0], company));
}

export function supplierName(lines: string[], company: OwnCompany): string | null {
  const others = partiesOf(lines).filter(
    party => !isNamed(party, company) && party.role !== 'buyer',
  );
  return (others.find(party => party.role === 'supplier') ?? others.at(0))?.name ?? null;
}

export function supplierCode(lines: string[], company: OwnCompany): FiscalCode | null {
  const codes = lines.flatMap(codesIn);
  const others = codes.filter(code => !isNearly(code, company.fiscalCode));
  const startsWithAnotherBuyer =
    others.length === codes.length &&
    new Set(codes).size > 1 &&
    partiesOf(lines).at(0)?.role === 'buyer';
  // Codes further down are a bank's or a carrier's, so they cannot stand in for a misread one.
  const first = others.at(startsWithAnotherBuyer ? 1 : 0) ?? '';
  return others.find(code => isNearly(code, first) && isValidFiscalCode(code)) ?? null;
}

/** Headings side by side are followed by their firms in the same order. */
function partiesOf(lines: string[]): Party[] {
  const parties: Party[] = [];
  let waiting: { role: Role; line: number }[] = [];
  lines.forEach((text, line) => {
    waiting = waiting.filter(heading => line - heading.line <= LINES_UNDER_A_HEADING);
    text.split(HEADING).forEach((part, i) => {
      if (i % 2 === 1) {
        // An earlier heading may have had its party: a name that does not look like a firm's.
        waiting = waiting.filter(heading => lines.slice(heading.line, line).every(isOnlyHeadings));
        waiting.push({ role: BUYER.test(fold(part)) ? 'buyer' : 'supplier', line });
      }
      for (const name of part.replace(MISREAD_SRL, 'SRL').match(FIRM) ?? []) {
        parties.push({
          name: name.replace(BEFORE_A_NAME, ''),
          role: waiting.shift()?.role,
        });
      }
    });
  });
  return parties;
}

function isOnlyHeadings(line: string): boolean {
  return line.split(HEADING).every((part, i) => i % 2 === 1 || squash(part) === '');
}

function isNamed(party: Party, company: OwnCompany): boolean {
  const bare = (name: string): string => squash(name).replace(/^sc|(srl|sa|pfa)$/g, '');
  return isNearly(bare(party.name), bare(company.name));
}

function codesIn(line: string): FiscalCode[] {
  const text = fold(line).replace(CODE_IN_THOUSANDS, code => code.replace(/\D/g, ''));
  const endsWithBuyer = new RegExp(`(${BUYER.source})(cif|cui)?$`);
  return [...text.matchAll(CODE)]
    .filter(match => !endsWithBuyer.test(squash(text.slice(0, match.index))))
    .map(match => normaliseFiscalCode(match[1].replaceAll('o', '0')));
}

/** The same, but for one misread character at most. */
function isNearly(read: string, wanted: string): boolean {
  return (
    read.length === wanted.length && [...read].filter((one, i) => one !== wanted[i]).length <= 1
  );
}
