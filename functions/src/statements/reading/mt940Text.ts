import type { Movement } from '../../../../src/domain/statements/movement';
import { ibanIn, wording } from './text';

const NAME = '32';
/** BRD and Raiffeisen use the first, ING the second and Revolut the third. */
const IBANS = ['31', '33', '38'];
const FULL_SUBFIELD = 27;

function subfieldsOf(text: string): Map<string, string> | null {
  const mark = /^\w{0,4}([+~^?])\d\d/.exec(text)?.[1];
  if (!mark) {
    return null;
  }
  const subfields = new Map<string, string>();
  for (const piece of text.split(new RegExp(`\\${mark}(?=\\d\\d|\\s*$)`)).slice(1)) {
    const code = piece.slice(0, 2);
    subfields.set(code, (subfields.get(code) ?? '') + piece.slice(2));
  }
  return subfields;
}

/** Subfields 20 to 29. A word runs on from 20 into 21, and from any that is full into the next. */
function detailsOf(subfields: Map<string, string>): string {
  return [...subfields]
    .filter(([code]) => code.startsWith('2'))
    .map(([code, value]) => {
      const runsOn = value.length === FULL_SUBFIELD || (code === '20' && subfields.has('21'));
      return runsOn ? value : `${value} `;
    })
    .join('');
}

/** `information` is a row's field 86, and `supplement` what its field 61 adds. */
export function mt940Wording(
  information: string,
  supplement: string,
): Pick<Movement, 'text' | 'partyName'> {
  const subfields = subfieldsOf(information);
  if (!subfields) {
    return wording([information, supplement], '', []);
  }
  const ibans = IBANS.flatMap(code => ibanIn(subfields.get(code) ?? '') ?? []);
  return wording([detailsOf(subfields), supplement], subfields.get(NAME) ?? '', ibans);
}
