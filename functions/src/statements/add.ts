import { addDays, byDate } from '../../../src/domain/dates/days';
import type { Span } from '../../../src/domain/dates/spans';
import { AppError } from '../../../src/domain/errors/AppError';
import { chunksOf } from '../../../src/domain/lists/groups';
import { withProposals } from '../../../src/domain/statements/matching/propose';
import type {
  Movement,
  NewMovement,
  StatementFormat,
} from '../../../src/domain/statements/movement';
import { MAX_DAYS_BETWEEN_FORMATS, withoutRepeats } from '../../../src/domain/statements/repeats';
import {
  type BankPage,
  type BankRow,
  type BankStatement,
  closingOf,
  pageIdOf,
  recounted,
  ROWS_PER_PAGE,
  statesOf,
} from '../../../src/domain/statements/statement';
import { datedId } from '../books/trail';
import type { Handler } from '../core/context';
import { recordsOf } from '../core/firestore';
import { type Change, once } from '../core/once';
import { bytesOf } from '../files/bytes';
import { readOpenBooks } from './openBooks';
import { readBankFile } from './reading/readBankFile';
import { aboutStatement, bankPagesOf, saveStatement } from './records';

const UNTOUCHED = {
  counts: { sure: 0, unsure: 0, locked: 0, foreign: 0, done: 0 },
  isWaiting: false,
  isAnnounced: false,
  revision: 0,
};

function spanOf(rows: Movement[]): Span {
  return { from: rows[0].date, to: rows[rows.length - 1].date };
}

async function readPagesAround({ tx, company }: Change, rows: Movement[]): Promise<BankPage[]> {
  const { from, to } = spanOf(rows);
  const overlapping = bankPagesOf(company.id)
    .where('to', '>=', addDays(from, -MAX_DAYS_BETWEEN_FORMATS))
    .where('from', '<=', addDays(to, MAX_DAYS_BETWEEN_FORMATS))
    .orderBy('to');
  return recordsOf(await tx.get(overlapping));
}

async function proposedRows(change: Change, movements: NewMovement[]): Promise<BankRow[]> {
  const rows = movements.map((movement, index): BankRow => ({
    ...movement,
    index,
    state: 'unsure',
    match: null,
    claims: [],
  }));
  return withProposals(rows, await readOpenBooks(change, rows));
}

function storePages(
  { tx, company }: Change,
  statementId: string,
  format: StatementFormat,
  all: BankRow[],
): void {
  for (const rows of chunksOf(all, ROWS_PER_PAGE)) {
    const id = pageIdOf(statementId, rows[0].index);
    const page = { id, statementId, format, ...spanOf(rows), rows, states: statesOf(rows) };
    tx.create(bankPagesOf(company.id).doc(id), page);
  }
}

/** Stores a file's new rows with their proposals, and books nothing. */
export const add: Handler<'statements', 'add'> = async (input, context) => {
  const file = await readBankFile(bytesOf(input.file));
  const movements = file.movements.filter(({ amount }) => amount !== 0).sort(byDate);
  if (movements.length === 0) {
    throw new AppError('statements.noRows');
  }

  return once<{ id: string; isNew: boolean }>(input, context, async change => {
    const known = await readPagesAround(change, movements);
    const { fresh, earlierId } = withoutRepeats({ ...file, movements }, known);
    if (earlierId !== null && fresh.length === 0) {
      const about = aboutStatement({ id: earlierId, ...spanOf(movements) });
      return { ...about, reply: { id: earlierId, isNew: false } };
    }

    const rows = await proposedRows(change, fresh);
    const statement: BankStatement = {
      ...UNTOUCHED,
      ...spanOf(movements),
      id: datedId(change, spanOf(movements).to),
      fileName: input.file.name,
      accounts: [...new Set(movements.flatMap(({ account }) => account ?? []))],
      closing: closingOf(file.closings),
      repeatedCount: movements.length - fresh.length,
      matchedAt: change.now,
      lockedThrough: change.company.lockedThrough,
    };
    storePages(change, statement.id, file.format, rows);
    saveStatement(change, recounted(statement, [], rows));
    return { ...aboutStatement(statement), reply: { id: statement.id, isNew: true } };
  });
};
