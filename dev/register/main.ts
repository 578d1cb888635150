import { parseArgs } from 'node:util';
import { FULL_SET } from '../../functions/src/register/bundled';
import { daySchema } from '../../src/domain/dates/schemas';
import { buildRegister, type OfficialFiles } from './build';

const USAGE = `Usage: npm run register -- --firms od_firme.csv --statuses od_stare_firma.csv
  --as-of YYYY-MM-DD [--taxpayers FILE]... [--taxpayers-encoding windows-1250]`;

function filesFromArguments(): OfficialFiles {
  const { values } = parseArgs({
    options: {
      firms: { type: 'string' },
      statuses: { type: 'string' },
      'as-of': { type: 'string' },
      taxpayers: { type: 'string', multiple: true, default: [] },
      'taxpayers-encoding': { type: 'string' },
    },
  });
  const { firms, statuses, taxpayers, 'taxpayers-encoding': encoding } = values;
  const asOf = daySchema.safeParse(values['as-of']).data;
  if (!firms || !statuses || !asOf) {
    throw new Error('Give --firms, --statuses and, as --as-of, the day that the files describe.');
  }
  return { firms, statuses, asOf, taxpayers: taxpayers.map(path => ({ path, encoding })) };
}

async function main(): Promise<void> {
  const { tallies, companies } = await buildRegister(filesFromArguments(), FULL_SET);
  for (const { path, used, unused, broken } of tallies) {
    console.log(`${path}: ${used} rows used, ${unused} not used, ${broken} broken`);
  }
  console.log(`${companies} companies written to ${FULL_SET}`);
}

main().catch(error => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 1;
});
