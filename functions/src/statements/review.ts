import { withProposals } from '../../../src/domain/statements/matching/propose';
import type { BankStatement, RowState } from '../../../src/domain/statements/statement';
import type { CompanyContext, Handler } from '../core/context';
import { db, recordsOf } from '../core/firestore';
import type { Change } from '../core/once';
import { ledgerOf } from '../ledger/post';
import { readBankBalance, readOpenBooks } from './openBooks';
import { pagesWith, readStatement, replaceRows, saveStatement } from './records';

/** As `matchedAt`, has the proposals worked out again before they are next used. */
export const OUT_OF_DATE = 0;

const UNDECIDED: RowState[] = ['sure', 'unsure', 'locked'];

async function isUpToDate({ company }: Change, statement: BankStatement): Promise<boolean> {
  const { matchedAt, lockedThrough } = statement;
  if (matchedAt === OUT_OF_DATE || lockedThrough !== company.lockedThrough) {
    return false;
  }
  return (await ledgerOf(company.id).where('createdAt', '>', matchedAt).limit(1).get()).empty;
}

async function matchAgain(change: Change, statement: BankStatement): Promise<void> {
  const { tx, company, now } = change;
  const pages = recordsOf(await tx.get(pagesWith(company.id, statement.id, UNDECIDED)));
  const rows = pages.flatMap(page => page.rows).filter(row => UNDECIDED.includes(row.state));
  const proposed = withProposals(rows, await readOpenBooks(change, rows));
  const counted = replaceRows(change, statement, pages, proposed);
  saveStatement(change, {
    ...counted,
    matchedAt: now,
    lockedThrough: company.lockedThrough,
    revision: statement.revision + (counted === statement ? 0 : 1),
  });
}

/** Matches again if the books have moved, so that what was entered meanwhile is not booked twice. */
export function refreshProposals(
  { company, userId, now }: CompanyContext,
  statementId: string,
): Promise<BankStatement> {
  return db.runTransaction(async tx => {
    const change = { tx, company, userId, now };
    const statement = await readStatement(change, statementId);
    const hasUndecided = UNDECIDED.some(state => statement.counts[state] > 0);
    if (hasUndecided && !(await isUpToDate(change, statement))) {
      await matchAgain(change, statement);
    }
    return statement;
  });
}

export const review: Handler<'statements', 'review'> = async (input, context) => {
  const { closing, to } = await refreshProposals(context, input.statementId);
  return { bookBalance: await readBankBalance(input.companyId, closing?.date ?? to) };
};
