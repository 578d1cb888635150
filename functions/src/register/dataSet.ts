import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as logger from 'firebase-functions/logger';
import { AppError } from '../../../src/domain/errors/AppError';
import type { FiscalCode } from '../../../src/domain/identifiers/fiscalCode';
import type { Provenance, RegisterAnswer, RegisterEntry } from '../../../src/domain/register/entry';
import type { CompanyRegister } from './CompanyRegister';

/** A set is a folder: this manifest, and shards small enough to read whole for one look-up. */
export interface Manifest extends Provenance {
  shards: number;
}

export const MANIFEST_FILE = 'manifest.json';

export function shardOf(fiscalCode: FiscalCode, shards: number): number {
  return Number(fiscalCode) % shards;
}

export function shardFile(shard: number): string {
  return `${shard}.jsonl`;
}

/** An array, since field names would double the size of four million lines. */
export function lineOf(entry: RegisterEntry): string {
  const { fiscalCode, name, regNumber, vatPayer, status, remark } = entry;
  const { street, city, county } = entry.address;
  const values = [fiscalCode, name, regNumber, street, city, county, vatPayer, status, remark];
  return `${JSON.stringify(values)}\n`;
}

function entryOf(line: string): RegisterEntry {
  const [fiscalCode, name, regNumber, street, city, county, vatPayer, status, remark] =
    JSON.parse(line);
  const address = { street, city, county };
  return { fiscalCode, name, regNumber, address, vatPayer, status, remark };
}

async function search(folder: string, fiscalCode: FiscalCode): Promise<RegisterAnswer> {
  const manifest: Manifest = JSON.parse(await readFile(join(folder, MANIFEST_FILE), 'utf8'));
  const shard = await readFile(join(folder, shardFile(shardOf(fiscalCode, manifest.shards))));
  const start = shard.indexOf(`["${fiscalCode}",`);
  const entry =
    start < 0 ? null : entryOf(shard.toString('utf8', start, shard.indexOf('\n', start)));
  return { entry, source: manifest.source, asOf: manifest.asOf };
}

export function registerIn(folder: string): CompanyRegister {
  return {
    lookUp: fiscalCode =>
      search(folder, fiscalCode).catch(error => {
        logger.error(error);
        throw new AppError('register.unavailable');
      }),
  };
}
