import { AppError } from '../../../../src/domain/errors/AppError';

/** Some banks spend half a dozen lines on each payment. */
export const MAX_LINES = 100_000;
export const MAX_COLUMNS = 200;

export function tableTooLarge(): AppError {
  return new AppError('imports.tableTooLarge', { lines: MAX_LINES, columns: MAX_COLUMNS });
}
