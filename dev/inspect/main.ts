import { readFile } from 'node:fs/promises';
import { AppError } from '../../src/domain/errors/AppError';
import { createI18n } from '../../src/i18n/createI18n';
import { describeProblem } from '../../src/i18n/describeProblem';

type Inspect = (bytes: Buffer) => object | Promise<object>;

const KINDS = ['invoice', 'document', 'payslip', 'efactura', 'statement'];

const { t } = createI18n('en');

async function resultOf(inspect: Inspect, file: string): Promise<object> {
  try {
    return await inspect(await readFile(file));
  } catch (error) {
    if (error instanceof AppError) {
      return { error: describeProblem(t, error) };
    }
    process.exitCode = 1;
    return { error: String(error) };
  }
}

/** Prints what the server's own code makes of each file, a line of JSON each. */
async function main([kind, ...files]: string[]): Promise<void> {
  if (!KINDS.includes(kind) || files.length === 0) {
    console.error(`Usage: npm run -s inspect -- ${KINDS.join('|')} FILE...`);
    process.exit(2);
  }
  const { inspect }: { inspect: Inspect } = await import(`./${kind}.ts`);
  for (const file of files) {
    console.log(JSON.stringify(await resultOf(inspect, file)));
  }
  // Text recognition keeps its workers alive for the next file, so leave once the output is out.
  process.stdout.write('', () => process.exit());
}

main(process.argv.slice(2));
