import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { lineOf, shardFile, shardOf } from '../../functions/src/register/dataSet';
import { type Listing, merged } from './merge';

const LINES_A_WRITE = 100;

interface ShardWriter {
  add(listing: Listing): void;
  /** Returns how many companies the shards hold. */
  finish(): number;
}

/** Sorts listings into their shards on disk, then merges one shard at a time, to spare memory. */
export function shardWriter(folder: string, shards: number): ShardWriter {
  const waiting = Array.from({ length: shards }, (): string[] => []);
  const pathOf = (shard: number): string => join(folder, shardFile(shard));

  function flush(shard: number): void {
    appendFileSync(pathOf(shard), waiting[shard].splice(0).join(''));
  }

  function merge(shard: number): number {
    flush(shard);
    const lines = readFileSync(pathOf(shard), 'utf8').split('\n').filter(Boolean);
    const entries = merged(lines.map(line => JSON.parse(line)));
    writeFileSync(pathOf(shard), entries.map(lineOf).join(''));
    return entries.length;
  }

  return {
    add(listing) {
      const shard = shardOf(listing.fiscalCode, shards);
      if (waiting[shard].push(`${JSON.stringify(listing)}\n`) >= LINES_A_WRITE) {
        flush(shard);
      }
    },
    finish: () => waiting.reduce((companies, _, shard) => companies + merge(shard), 0),
  };
}
