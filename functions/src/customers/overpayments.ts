import {
  type EventDetails,
  isOverpayment,
  OVERPAYMENT_KINDS,
} from '../../../src/domain/books/event';
import { groupBy } from '../../../src/domain/lists/groups';
import { type Bani, sumOf } from '../../../src/domain/money/bani';
import { termsOf } from '../../../src/domain/statements/matching/phrases';
import { searchTermsOf } from '../../../src/domain/text/searchKeys';
import { recordsOf } from '../core/firestore';
import type { Change } from '../core/once';
import { customersOf } from './records';
import { statementLinesOf } from './statement';

const MAX_NAMESAKES = 50;

/** Banks spell a name in their own way: `S.C. ALFA S.R.L.` is `Alfa SRL`. */
async function customersNamed({ tx, company }: Change, name: string): Promise<string[]> {
  const words = searchTermsOf(name).filter(word => word.length > 1 && termsOf(word).length > 0);
  if (words.length === 0) {
    return [];
  }
  const search = words.reduce(
    (query, word) => query.where(`searchKeys.${word}`, '==', true),
    customersOf(company.id).limit(MAX_NAMESAKES),
  );
  return recordsOf(await tx.get(search))
    .filter(customer => termsOf(customer.name).join() === termsOf(name).join())
    .map(({ id }) => id);
}

async function readOwedBack({ tx, company }: Change): Promise<{ id: string; owed: Bani }[]> {
  const lines = await tx.get(statementLinesOf(company.id).where('kind', 'in', OVERPAYMENT_KINDS));
  return [...groupBy(recordsOf(lines), line => line.customerId)].map(([id, own]) => ({
    id,
    owed: -sumOf(own, line => line.amount),
  }));
}

function onlyOne(ids: string[]): string | undefined {
  return ids.length === 1 ? ids[0] : undefined;
}

/**
 * The customer whom an overpayment's note names. A return must be owed to them; with no note, it
 * goes to the one customer who is owed just that much.
 */
export async function findOverpayer(
  change: Change,
  { kind, note, amount }: Pick<EventDetails, 'kind' | 'note' | 'amount'>,
): Promise<string | undefined> {
  if (!isOverpayment(kind)) {
    return undefined;
  }
  const named = await customersNamed(change, note);
  if (kind === 'overpaymentReceived') {
    return onlyOne(named);
  }
  const fitting = (await readOwedBack(change)).filter(({ id, owed }) =>
    note === '' ? owed === amount : named.includes(id) && owed >= amount,
  );
  return onlyOne(fitting.map(({ id }) => id));
}
