import { isDeepStrictEqual } from 'node:util';
import type { Day } from '../../../src/domain/dates/days';
import { refuseIfFuture } from '../../../src/domain/dates/refuseIfFuture';
import { AppError } from '../../../src/domain/errors/AppError';
import { sumOf } from '../../../src/domain/money/bani';
import { fits, MAX_PARTS, movesTheBooks, partsOf } from '../../../src/domain/statements/match';
import type { BankPage, BankStatement } from '../../../src/domain/statements/statement';
import type { CompanyContext, Handler } from '../core/context';
import { recordsOf } from '../core/firestore';
import { type Change, once } from '../core/once';
import { announce } from '../feed/announce';
import { bookMatches, type MatchedRow } from './bookMatches';
import {
  aboutStatement,
  pagesWith,
  readRow,
  readStatement,
  replaceRows,
  saveStatement,
  statementsOf,
} from './records';
import { OUT_OF_DATE, refreshProposals } from './review';

interface Confirmation {
  requestId: string;
  statementId: string;
  revision: number;
}

/** The feed hears of a statement once, when its last sure row is booked. */
function announced(change: Change, statement: BankStatement): BankStatement {
  if (statement.isAnnounced || statement.counts.sure > 0 || statement.counts.done === 0) {
    return statement;
  }
  announce(change, { ...aboutStatement(statement), name: 'statementBooked', amount: null });
  return { ...statement, isAnnounced: true };
}

/** Runs `book` only if the proposals that the user saw still hold. Replies with the sure rows left. */
async function confirm(
  input: Confirmation,
  context: CompanyContext,
  book: (change: Change, statement: BankStatement) => Promise<BankStatement>,
): Promise<{ left: number }> {
  await refreshProposals(context, input.statementId);
  try {
    return await once(input, context, async change => {
      const before = await readStatement(change, input.statementId);
      if (before.revision !== input.revision) {
        throw new AppError('statements.proposalsChanged');
      }
      // What a proposal posts was allowed for when the others were made.
      const after = await book(change, {
        ...before,
        matchedAt: Math.max(before.matchedAt, change.now),
      });
      saveStatement(change, announced(change, after));
      return { ...aboutStatement(after), reply: { left: after.counts.sure } };
    });
  } catch (error) {
    // The cause may have left no trace in the ledger, as when another statement claims an entry.
    await statementsOf(context.company.id)
      .doc(input.statementId)
      .update({ matchedAt: OUT_OF_DATE });
    throw error;
  }
}

/** As many of a page's sure rows as one transaction has room for. */
function nextSureRows({ rows }: BankPage): MatchedRow[] {
  const sure = rows.filter((row): row is MatchedRow => row.state === 'sure');
  const partsThrough = (index: number): number =>
    sumOf(sure.slice(0, index + 1), ({ match }) => partsOf(match).length);
  return sure.filter((_, index) => partsThrough(index) <= MAX_PARTS);
}

export const bookSure: Handler<'statements', 'bookSure'> = (input, context) =>
  confirm(input, context, async (change, statement) => {
    const pages = recordsOf(
      await change.tx.get(pagesWith(input.companyId, statement.id, ['sure']).limit(1)),
    );
    return replaceRows(
      change,
      statement,
      pages,
      await bookMatches(change, pages.flatMap(nextSureRows)),
    );
  });

function refuseUnfit(row: MatchedRow, today: Day): void {
  if (row.state === 'done') {
    throw new AppError('statements.alreadyDone');
  }
  if (row.state === 'foreign') {
    throw new AppError('statements.foreignCurrency', { currency: row.currency });
  }
  if (!fits(row.match, row)) {
    throw new AppError('statements.doesNotFit');
  }
  if (movesTheBooks(row.match)) {
    refuseIfFuture(row.date, today);
  }
}

export const bookRow: Handler<'statements', 'bookRow'> = async (input, context) => {
  await confirm(input, context, async (change, statement) => {
    const { page, row } = await readRow(change, input);
    const chosen = { ...row, match: input.match };
    refuseUnfit(chosen, context.today);
    const after = replaceRows(change, statement, [page], await bookMatches(change, [chosen]));
    // Another choice frees what was proposed, and may take what was proposed for another row.
    return isDeepStrictEqual(row.match, input.match) ? after : { ...after, matchedAt: OUT_OF_DATE };
  });
};
