import { AppError } from '../../../../src/domain/errors/AppError';
import type { ErrorCode } from '../../../../src/domain/errors/codes';
import type { Cell } from './grids';

const MAX_QUOTED_LENGTH = 40;

/** A refusal that names the value and its line. */
export function cellError(code: ErrorCode, cell: Cell, line: number): AppError {
  return new AppError(code, { value: String(cell).slice(0, MAX_QUOTED_LENGTH), line });
}
