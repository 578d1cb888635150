import { AppError } from '../../../src/domain/errors/AppError';
import type { Handler } from '../core/context';
import { db, users } from '../core/firestore';
import { addFirm } from '../firms/create';
import { deletionRequests } from '../settings/deletionRequests';

/** Gives a new user their profile and role. A second call changes nothing. */
export const register: Handler<'account', 'register'> = (input, { userId, email, now }) =>
  db.runTransaction(async tx => {
    const profile = await tx.get(users.doc(userId));
    if (profile.exists) {
      return;
    }
    // A token stays valid for up to an hour after its account is deleted.
    if ((await tx.get(deletionRequests.doc(userId))).data()?.startedAt) {
      throw new AppError('common.signedOut');
    }
    const firm = { name: input.firmName, fiscalCode: input.firmFiscalCode };
    tx.create(profile.ref, {
      id: userId,
      email,
      displayName: input.displayName,
      role: input.role,
      firmId: input.role === 'accountant' ? addFirm(tx, firm, userId) : null,
      language: input.language,
      mutedKinds: [],
      createdAt: now,
    });
  });
