import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Firm } from '../../../src/domain/firms/firm';
import { isAdmin, isLastAdmin } from '../../../src/domain/firms/team';
import { accountantsOf, clientsOf } from '../core/belonging';
import type { Handler } from '../core/context';
import { db, firms, users } from '../core/firestore';
import { invitationsWith, revokeAll } from './invitations';
import { allowIf, readOwnFirm } from './rights';
import { draftsBy, handOverStranded } from './strandedDrafts';

async function worksIn(tx: Transaction, userId: string, firm: Firm): Promise<boolean> {
  return (await tx.get(users.doc(userId))).data()?.firmId === firm.id;
}

/** The invitations that an admin gave go with the right. */
async function unmakeAdmin(tx: Transaction, userId: string, firm: Firm): Promise<void> {
  if (isLastAdmin(userId, firm)) {
    throw new AppError('firms.lastAdmin', { name: firm.name });
  }
  if (isAdmin(userId, firm)) {
    revokeAll(
      tx,
      await tx.get(invitationsWith('invitedBy', userId).where('firmId', '==', firm.id)),
    );
    tx.update(firms.doc(firm.id), { adminUserIds: FieldValue.arrayRemove(userId) });
  }
}

/** The firm's side of a departure. One with no colleagues and no clients closes behind them. */
export async function leaveFirm(tx: Transaction, userId: string, firm: Firm): Promise<void> {
  const [accountants, clients, memberships] = await Promise.all([
    tx.get(accountantsOf(firm.id).limit(2)),
    tx.get(clientsOf(firm.id).limit(1)),
    tx.get(clientsOf(firm.id).where('memberUserIds', 'array-contains', userId)),
  ]);
  if (accountants.size === 1 && clients.empty) {
    tx.delete(firms.doc(firm.id));
    return;
  }
  await unmakeAdmin(tx, userId, firm);
  memberships.docs
    .filter(company => company.data().ownerUserId !== userId)
    .forEach(({ ref }) => tx.update(ref, { memberUserIds: FieldValue.arrayRemove(userId) }));
}

export const removeAccountant: Handler<'firms', 'removeAccountant'> = async (
  { userId },
  caller,
) => {
  await db.runTransaction(async tx => {
    const firm = await readOwnFirm(tx, caller.userId);
    allowIf(userId === caller.userId || isAdmin(caller.userId, firm));
    allowIf(await worksIn(tx, userId, firm));
    await leaveFirm(tx, userId, firm);
    tx.update(users.doc(userId), { role: 'entrepreneur', firmId: null });
  });
  await handOverStranded(draftsBy(userId));
};

export const setAdmin: Handler<'firms', 'setAdmin'> = (input, caller) =>
  db.runTransaction(async tx => {
    const firm = await readOwnFirm(tx, caller.userId);
    allowIf(isAdmin(caller.userId, firm) && (await worksIn(tx, input.userId, firm)));
    if (input.isAdmin) {
      tx.update(firms.doc(firm.id), { adminUserIds: FieldValue.arrayUnion(input.userId) });
    } else {
      await unmakeAdmin(tx, input.userId, firm);
    }
  });
