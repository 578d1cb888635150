import { recordsOf } from '../../functions/src/core/firestore';
import { pagesWith, statementsOf } from '../../functions/src/statements/records';
import { ROW_STATES } from '../../src/domain/statements/statement';
import { sent } from './bankFiles';

/** The statement as it is stored now, with its rows. */
export async function storedStatement({ companyId }, { id }) {
  const statement = (await statementsOf(companyId).doc(id).get()).data();
  const pages = recordsOf(await pagesWith(companyId, id, ROW_STATES).get());
  return { ...statement, rows: pages.flatMap(page => page.rows) };
}

export async function aStatement(actor, bytes) {
  return storedStatement(actor, await actor.call('statements', 'add', { file: sent(bytes) }));
}

export async function bookSure(actor, statement) {
  const { id: statementId, revision } = statement;
  const { left } = await actor.call('statements', 'bookSure', { statementId, revision });
  return left > 0 ? bookSure(actor, statement) : storedStatement(actor, statement);
}

export function bookRow(actor, { id: statementId, revision }, match, rowIndex = 0) {
  return actor.call('statements', 'bookRow', { statementId, revision, rowIndex, match });
}
