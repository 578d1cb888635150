import type { Transaction } from 'firebase-admin/firestore';
import type { FirmIdentity } from '../../../src/domain/firms/firm';
import type { Handler } from '../core/context';
import { db, firms, found, users } from '../core/firestore';

/** Returns the new firm's id. */
export function addFirm(tx: Transaction, identity: FirmIdentity, adminId: string): string {
  const firm = firms.doc();
  tx.create(firm, { ...identity, id: firm.id, adminUserIds: [adminId] });
  return firm.id;
}

/** It changes nothing for someone who has a firm, so a repeat makes no second one. */
export const create: Handler<'firms', 'create'> = (identity, { userId }) =>
  db.runTransaction(async tx => {
    const user = users.doc(userId);
    if (found(await tx.get(user)).firmId === null) {
      tx.update(user, { role: 'accountant', firmId: addFirm(tx, identity, userId) });
    }
  });
