import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';

/** The official files quote nothing, and names hold `"` and `,`, so they are not CSV. */
const SEPARATORS = ['^', '|'];
const MAX_LINES_ABOVE_HEADER = 20;
const WITH_COMMA_BELOW: Record<string, string> = { ş: 'ș', Ş: 'Ș', ţ: 'ț', Ţ: 'Ț' };

export interface TextFile {
  path: string;
  encoding?: string;
}

/** What became of a file's rows. */
export interface Tally {
  path: string;
  used: number;
  unused: number;
  /** With too few or too many values. */
  broken: number;
}

async function* textOf({ path, encoding }: TextFile): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for await (const bytes of createReadStream(path)) {
      yield decoder.decode(bytes, { stream: true });
    }
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`);
  }
}

/** Null unless `header` names every column. The reader gives null for a broken row. */
function rowReader<Column extends string>(
  header: string,
  columns: readonly Column[],
): ((line: string) => Record<Column, string> | null) | null {
  const separator = SEPARATORS.find(candidate => header.includes(candidate)) ?? SEPARATORS[0];
  const names = header.split(separator).map(name => name.trim().toUpperCase());
  const positions = columns.map(column => names.indexOf(column));
  if (positions.includes(-1)) {
    return null;
  }
  const width = names.findLastIndex(Boolean) + 1;
  return line => {
    const values = line.split(separator);
    if (values.length < width || values.slice(width).some(value => value.trim() !== '')) {
      return null;
    }
    const row = {} as Record<Column, string>;
    columns.forEach((column, index) => (row[column] = values[positions[index]].trim()));
    return row;
  };
}

function tidied(line: string): string {
  return line
    .normalize()
    .replace(/[şŞţŢ]/g, letter => WITH_COMMA_BELOW[letter])
    .replace(/\s{2,}|\u00a0/g, ' ');
}

/** Streams a file of any size, and finds its columns by name. `take` says if it used the row. */
export async function readTable<Column extends string>(
  file: TextFile,
  columns: readonly Column[],
  take: (row: Record<Column, string>) => boolean,
): Promise<Tally> {
  const tally = { path: file.path, used: 0, unused: 0, broken: 0 };
  let readRow: ReturnType<typeof rowReader<Column>> = null;
  let linesAboveHeader = 0;

  for await (const line of createInterface({ input: Readable.from(textOf(file)) })) {
    if (/^[\s^|]*$/.test(line)) {
      continue;
    }
    if (!readRow) {
      readRow = rowReader(line, columns);
      if (++linesAboveHeader > MAX_LINES_ABOVE_HEADER) {
        break;
      }
      continue;
    }
    const row = readRow(tidied(line));
    if (row) {
      tally[take(row) ? 'used' : 'unused']++;
    } else {
      tally.broken++;
    }
  }

  if (!readRow) {
    const wanted = `${columns.join(', ')}, unquoted and separated by ${SEPARATORS.join(' or ')}`;
    throw new Error(`${file.path}: no header has the columns ${wanted}`);
  }
  if (tally.used === 0) {
    throw new Error(`${file.path}: no whole row has a valid code. Use the file as published.`);
  }
  return tally;
}
