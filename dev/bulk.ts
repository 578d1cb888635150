import { companies, db, found } from '../functions/src/core/firestore';
import type { Change } from '../functions/src/core/once';
import type { Actor } from './actors';

export type ChangeBy = (actor: Actor) => Change;

/** Makes many changes that only write in one transaction: quick, but with no audit lines. */
export function inBulk(companyId: string, write: (changeBy: ChangeBy) => void): Promise<void> {
  return db.runTransaction(async tx => {
    const company = found(await tx.get(companies.doc(companyId)));
    write(actor => ({ tx, company, userId: actor.userId, now: actor.now() }));
  });
}
