import { AppError } from '../../../../src/domain/errors/AppError';

/** Some banks spend half a dozen lines on each payment. */
export const MOST_LINES = 100_000;
export const MOST_COLUMNS = 200;

export function tableTooLarge(): AppError {
  return new AppError('imports.tableTooLarge', { lines: MOST_LINES, columns: MOST_COLUMNS });
}
