import { mkdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Manifest, MANIFEST_FILE } from '../../functions/src/register/dataSet';
import type { Day } from '../../src/domain/dates/days';
import { isValidFiscalCode } from '../../src/domain/identifiers/fiscalCode';
import { FIRM_COLUMNS, firmListing } from './firms';
import type { Listing } from './merge';
import { shardWriter } from './shards';
import { readStatuses } from './statuses';
import { readTable, type Tally, type TextFile } from './table';
import { TAXPAYER_COLUMNS, taxpayerListing } from './taxpayers';

/** Of the firms' file. It makes shards of a few thousand companies. */
const BYTES_A_SHARD = 1_000_000;

export interface OfficialFiles {
  firms: string;
  statuses: string;
  taxpayers: TextFile[];
  asOf: Day;
}

interface BuildReport {
  tallies: Tally[];
  companies: number;
}

async function writeSet(files: OfficialFiles, folder: string): Promise<BuildReport> {
  const shards = Math.ceil(statSync(files.firms).size / BYTES_A_SHARD);
  const writer = shardWriter(folder, shards);

  function add(listing: Listing | null): boolean {
    if (!listing?.name || !isValidFiscalCode(listing.fiscalCode)) {
      return false;
    }
    writer.add(listing);
    return true;
  }

  const statuses = await readStatuses(files.statuses);
  const tallies = [
    statuses.tally,
    await readTable({ path: files.firms }, FIRM_COLUMNS, row => add(firmListing(row, statuses))),
  ];
  for (const file of files.taxpayers) {
    tallies.push(await readTable(file, TAXPAYER_COLUMNS, row => add(taxpayerListing(row))));
  }

  const publishers = files.taxpayers.length > 0 ? 'ONRC, Ministerul Finanțelor' : 'ONRC';
  const source = `${publishers}, data.gov.ro (CC BY 4.0)`;
  const manifest: Manifest = { source, asOf: files.asOf, shards };
  writeFileSync(join(folder, MANIFEST_FILE), JSON.stringify(manifest));
  return { tallies, companies: writer.finish() };
}

/** Replaces the set in `folder`, but only once the new one is whole. */
export async function buildRegister(files: OfficialFiles, folder: string): Promise<BuildReport> {
  const draft = `${folder}.draft`;
  const remove = (path: string): void => rmSync(path, { recursive: true, force: true });
  remove(draft);
  mkdirSync(draft, { recursive: true });
  try {
    const report = await writeSet(files, draft);
    remove(folder);
    renameSync(draft, folder);
    return report;
  } finally {
    remove(draft);
  }
}
