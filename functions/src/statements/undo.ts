import { AppError } from '../../../src/domain/errors/AppError';
import { type BankRow, ROW_STATES } from '../../../src/domain/statements/statement';
import type { Handler } from '../core/context';
import { once } from '../core/once';
import { moveClaims } from './claims';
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

/** Leaves the books alone: unless what the row posted was reversed, it is found as recorded. */
export const reopenRow: Handler<'statements', 'reopenRow'> = async (input, context) => {
  await once(input, context, async change => {
    const statement = await readStatement(change, input.statementId);
    const { page, row } = await readRow(change, input);
    if (row.state === 'done') {
      const reopened: BankRow = { ...row, state: 'unsure', match: null, claims: [] };
      moveClaims(change, row.claims, 'release');
      saveStatement(change, {
        ...replaceRows(change, statement, [page], [reopened]),
        matchedAt: OUT_OF_DATE,
      });
    }
    return aboutStatement(statement);
  });
  await refreshProposals(context, input.statementId);
};

/** For a file that was added by mistake. */
export const remove: Handler<'statements', 'remove'> = (input, context) =>
  once(input, context, async change => {
    const { tx, company } = change;
    const statement = await readStatement(change, input.statementId);
    if (statement.counts.done > 0) {
      throw new AppError('statements.hasDoneRows');
    }
    const pages = await tx.get(pagesWith(company.id, statement.id, ROW_STATES).select());
    pages.forEach(({ ref }) => tx.delete(ref));
    tx.delete(statementsOf(company.id).doc(statement.id));
    return { ...aboutStatement(statement), subject: null };
  });
