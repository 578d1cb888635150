import type { Movement } from '../../../../src/domain/statements/movement';

// With these, the largest statement still fits the one transaction that stores it.
const MAX_DETAILS_LENGTH = 360;
const MAX_NAME_LENGTH = 70;

function tidy(text: string, longest: number): string {
  return text.replace(/\s+/g, ' ').trim().slice(0, longest);
}

/** Joins what the earlier pieces do not say already. */
function joinNew(pieces: string[]): string {
  return pieces
    .reduce((text, piece) => (text.includes(piece) ? text : `${text} ${piece}`), '')
    .trim();
}

/** `codes` are the other party's IBAN and fiscal code. */
export function wording(
  details: string[],
  name: string,
  codes: string[],
): Pick<Movement, 'text' | 'partyName'> {
  const partyName = tidy(name, MAX_NAME_LENGTH);
  const said = joinNew(details.map(piece => tidy(piece, MAX_DETAILS_LENGTH)));
  const party = [partyName, ...codes.map(code => tidy(code, MAX_NAME_LENGTH))];
  return { partyName, text: joinNew([tidy(said, MAX_DETAILS_LENGTH), ...party]) };
}

/** The first IBAN in a text. A Romanian one may be in groups of four. */
export function ibanIn(text: string): string | null {
  const iban = /\b(RO\d\d( ?[A-Z\d]{4}){5}|[A-Z]{2}\d\d[A-Z\d]{11,30}\b)/.exec(text.toUpperCase());
  return iban && iban[0].replaceAll(' ', '');
}
