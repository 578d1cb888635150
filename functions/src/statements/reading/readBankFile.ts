import { MEGABYTE } from '../../../../src/domain/documents/files';
import { AppError } from '../../../../src/domain/errors/AppError';
import { MAX_FILE_MEGABYTES } from '../../../../src/domain/imports/sentFile';
import type { BankFile } from '../../../../src/domain/statements/movement';
import { MAX_STATEMENT_ROWS } from '../../../../src/domain/statements/statement';
import { textOf } from '../../files/bytes';
import { isXml, parseXml } from '../../files/xml';
import { readCamt } from './camt';
import { isMt940, readMt940 } from './mt940';
import { readBankTable } from './table';

async function readAnyFormat(bytes: Buffer): Promise<BankFile> {
  if (isXml(bytes)) {
    return readCamt(parseXml(bytes));
  }
  return isMt940(bytes) ? readMt940(textOf(bytes)) : readBankTable(bytes);
}

/** Banks name their files anyhow, so the content decides the format. */
export async function readBankFile(bytes: Buffer): Promise<BankFile> {
  if (bytes.length > MAX_FILE_MEGABYTES * MEGABYTE) {
    throw new AppError('imports.fileTooLarge', { max: MAX_FILE_MEGABYTES });
  }
  const file = await readAnyFormat(bytes);
  if (file.movements.length > MAX_STATEMENT_ROWS) {
    throw new AppError('statements.tooManyRows', { max: MAX_STATEMENT_ROWS });
  }
  return file;
}
