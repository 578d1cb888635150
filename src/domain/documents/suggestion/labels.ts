import { wordsOf } from '../../text/fold';

/** Longer than any printed line. It keeps the patterns quick on a file that is one endless line. */
const MAX_LINE_LENGTH = 400;

/**
 * Text in the form that labels are matched in: only folded letters and digits, because recognition
 * drops and adds spaces and points, and with its usual slips mended.
 */
export function squash(text: string): string {
  return wordsOf(text)
    .join('')
    .replace(/t[o0qd]ta[l1i]/g, 'total')
    .replace(/(^|total)t[uy]a/g, '$1tva')
    .replace(/totaliva/g, 'totaltva')
    .replace(/f[il1][s5]ca[l1i]/g, 'fiscal')
    .replace(/b0n/g, 'bon');
}

/** A row of headings over a row of values becomes one line, with each value after its heading. */
export function linesOf(text: string): string[] {
  const rows: string[][] = [];
  for (const line of text.split('\n').filter(one => one.trim())) {
    const cells = line.trim().slice(0, MAX_LINE_LENGTH).split('\t');
    const above = rows.at(-1) ?? [];
    if (standOver(above, cells)) {
      rows[rows.length - 1] = above.map((heading, i) => `${heading} ${cells[i]}`);
    } else {
      rows.push(cells);
    }
  }
  return rows.map(cells => cells.join('\t'));
}

function standOver(headings: string[], values: string[]): boolean {
  return (
    headings.length > 1 &&
    headings.length === values.length &&
    headings.every(heading => !/\d/.test(heading)) &&
    values.every(value => /\d/.test(value) && !/\p{L}{5}/u.test(value))
  );
}
