import { problemOf } from '../../../../src/domain/errors/AppError';
import { type Bani, parseAmount } from '../../../../src/domain/money/bani';
import { cellError } from './cellError';
import type { Cell } from './grids';

export type AmountReader = (cell: Cell, line: number) => Bani;

/** `1.250`: only the rest of its column can say which it is. */
const DOUBTFUL = /^[-+]?[1-9]\d{0,2}([.,])\d{3}$/;

/** Without its currency, and with `12,50-` and `(12,50)` as `-12,50`. */
function bare(cell: Cell): string {
  return String(cell)
    .replace(/lei|ron|[\s'’]/gi, '')
    .replace(/[−–]/, '-')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
}

export function isBlank(cell: Cell): boolean {
  return /^[-–—]*$/.test(String(cell));
}

export function looksLikeAmount(cell: Cell): boolean {
  return /^[-+]?[.,]?\d[\d.,]*$/.test(bare(cell));
}

function decimalMarkOf(text: string): string | null {
  const marks = text.match(/[.,]/g) ?? [];
  const last = marks.at(-1);
  if (!last || DOUBTFUL.test(text)) {
    return null;
  }
  const otherMark = last === '.' ? ',' : '.';
  return marks.at(-2) === last ? otherMark : last;
}

/** Reads amounts with the decimal mark that the whole column shows. A blank is zero. */
export function amountReader(column: Cell[]): AmountReader {
  const texts = column.filter(cell => typeof cell === 'string' && looksLikeAmount(cell)).map(bare);
  const marks = new Set(texts.flatMap(text => decimalMarkOf(text) ?? []));

  function beyondDoubt(text: string): string {
    const mark = DOUBTFUL.exec(text)?.[1];
    if (!mark || marks.size !== 1) {
      return text;
    }
    return marks.has(mark) ? `${text}0` : text.replace(mark, '');
  }

  return (cell, line) => {
    try {
      const text = typeof cell === 'number' ? cell.toFixed(2) : beyondDoubt(bare(cell));
      return isBlank(cell) ? 0 : parseAmount(text);
    } catch (error) {
      const isAmbiguous = problemOf(error).code === 'common.ambiguousNumber';
      throw cellError(isAmbiguous ? 'imports.ambiguousAmount' : 'imports.badAmount', cell, line);
    }
  };
}
