import type { Transaction } from 'firebase-admin/firestore';
import type { Company } from '../../../src/domain/companies/company';
import type { Instant } from '../../../src/domain/dates/days';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Firm } from '../../../src/domain/firms/firm';
import type { Context } from '../core/context';
import { collection, db, found, users } from '../core/firestore';
import { type Invitation, invitationFor, isOpen } from './invitations';
import { readAsInviter } from './rights';

const MAX_WRONG_CODES = 10;
const PAUSE_MS = 3_600_000;

interface WrongCodes {
  count: number;
  until: Instant;
}

/**
 * Comes before any use of a typed code. It has a transaction of its own, because the refusal
 * that follows a wrong code would undo the count.
 */
export function countTry(code: string, { userId, now }: Context): Promise<void> {
  const tally = collection<WrongCodes>(`users/${userId}/codeTries`).doc('wrong');
  return db.runTransaction(async tx => {
    found(await tx.get(users.doc(userId)));
    const stored = (await tx.get(tally)).data();
    const wrong = stored && now < stored.until ? stored : { count: 0, until: now + PAUSE_MS };
    if (wrong.count >= MAX_WRONG_CODES) {
      throw new AppError('firms.tooManyTries');
    }
    if (!(await tx.get(invitationFor(code))).exists) {
      tx.set(tally, { count: wrong.count + 1, until: wrong.until });
    }
  });
}

/** A code works while it is open and its inviter could still give it. All others look alike. */
export async function readInvitation(
  tx: Transaction,
  code: string,
  now: Instant,
): Promise<{ invitation: Invitation; host: Firm | Company }> {
  const invitation = (await tx.get(invitationFor(code))).data();
  const host = invitation && (await readAsInviter(tx, invitation.invitedBy, invitation));
  if (!host || !isOpen(invitation, now)) {
    throw new AppError('firms.unknownCode');
  }
  return { invitation, host };
}
