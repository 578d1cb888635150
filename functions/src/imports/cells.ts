import { fold } from '../../../src/domain/text/fold';
import { isBlank } from '../files/table/amounts';
import { cellError } from '../files/table/cellError';
import type { Cell } from '../files/table/grids';
import type { TableRow } from '../files/table/readTable';

const YES = ['da', 'd', 'yes', 'y', 'true', 'adevarat', 'x', '1', 'platitor'];
const NO = ['nu', 'n', 'no', 'false', 'fals', '0', 'neplatitor'];

/** People fill an empty cell with a dash or `N/A`. */
export function textIn(cell: Cell): string {
  return isBlank(cell) || /^(#?n\/a|null)$/i.test(String(cell)) ? '' : String(cell);
}

/** Undoes a spreadsheet's formatting of a code as a number, as in `18,547,290.00`. */
export function codeIn(cell: Cell): string {
  return textIn(cell).replace(/[.,]00?$|,/g, '');
}

/** Null for a blank. */
export function answerIn(cell: Cell, line: number): boolean | null {
  const word = fold(textIn(cell));
  if (word !== '' && !YES.includes(word) && !NO.includes(word)) {
    throw cellError('imports.notYesOrNo', cell, line);
  }
  return word === '' ? null : YES.includes(word);
}

/** A first name can have a column of its own, and may be in the name's too. */
export function fullNameIn({ cells }: TableRow<'name' | 'firstName'>): string {
  const [name, firstName] = [cells.name, cells.firstName].map(textIn);
  return ` ${name} `.includes(` ${firstName} `) && name !== firstName
    ? name
    : `${name} ${firstName}`.trim();
}
