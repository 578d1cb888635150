import { holdersWithout, nextAdmin } from '../../../src/domain/settings/deletion';
import { accountantsOf, clientsOf, companiesWithMember } from '../core/belonging';
import { db, firms, found, recordsOf, users } from '../core/firestore';

/** One transaction, so that nobody joins a firm, or brings it a company, as it closes. */
export function handOverFirm(userId: string): Promise<void> {
  return db.runTransaction(async tx => {
    const firmId = (await tx.get(users.doc(userId))).data()?.firmId;
    if (!firmId) {
      return;
    }
    const firm = firms.doc(firmId);
    const otherAdmins = found(await tx.get(firm)).adminUserIds.filter(id => id !== userId);
    const heir = nextAdmin(userId, recordsOf(await tx.get(accountantsOf(firmId))));
    if (heir) {
      tx.update(firm, { adminUserIds: otherAdmins.length > 0 ? otherAdmins : [heir.id] });
    } else {
      const clients = await tx.get(clientsOf(firmId));
      clients.forEach(client =>
        tx.update(client.ref, holdersWithout(userId, { ...client.data(), firmId: null })),
      );
      tx.delete(firm);
    }
    tx.update(users.doc(userId), { firmId: null });
  });
}

export function handOverCompanies(userId: string): Promise<void> {
  return db.runTransaction(async tx => {
    const theirs = await tx.get(companiesWithMember(userId));
    theirs.forEach(company => tx.update(company.ref, holdersWithout(userId, company.data())));
  });
}
