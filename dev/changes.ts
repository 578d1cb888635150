import { companies, db, found } from '../functions/src/core/firestore';
import type { Change } from '../functions/src/core/once';
import type { Company } from '../src/domain/companies/company';
import type { Actor } from './actors';

export async function companyOf({ companyId }: Actor): Promise<Company> {
  return found(await companies.doc(companyId).get());
}

/** Runs the server's code in a transaction as a call would, but leaves no audit line. */
export function changeAs(actor: Actor, make: (change: Change) => Promise<void>): Promise<void> {
  return db.runTransaction(async tx => {
    const company = found(await tx.get(companies.doc(actor.companyId)));
    await make({ tx, company, userId: actor.userId, now: actor.now() });
  });
}
