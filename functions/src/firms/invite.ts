import { randomInt } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { CODE_ALPHABET, CODE_LENGTH, formatCode } from '../../../src/domain/firms/code';
import {
  type Destination,
  INVITATION_LIFE_MS,
  type NewInvitation,
} from '../../../src/domain/firms/invitation';
import type { Context, Handler } from '../core/context';
import { db } from '../core/firestore';
import { invitationFor, invitations } from './invitations';
import { allowIf, readAsInviter, readOwnFirm } from './rights';

function newCode(): string {
  const character = (): string => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, character).join('');
}

async function invite(
  tx: Transaction,
  destination: Destination,
  { userId, now }: Context,
): Promise<NewInvitation> {
  const host = await readAsInviter(tx, userId, destination);
  allowIf(host !== null);
  const code = newCode();
  const invitation = invitationFor(code);
  const expiresAt = now + INVITATION_LIFE_MS;
  tx.create(invitation, {
    ...destination,
    id: invitation.id,
    codeEnding: code.slice(-4),
    invitedBy: userId,
    usedBy: null,
    expiresAt,
  });
  return { kind: destination.kind, name: host.name, code: formatCode(code), expiresAt };
}

export const inviteToFirm: Handler<'firms', 'inviteToFirm'> = ({ kind }, context) =>
  db.runTransaction(async tx => {
    const firm = await readOwnFirm(tx, context.userId);
    return invite(tx, { kind, firmId: firm.id }, context);
  });

export const inviteMember: Handler<'firms', 'inviteMember'> = ({ companyId }, context) =>
  db.runTransaction(tx =>
    invite(tx, { kind: 'member', companyId, firmId: context.company.firmId }, context),
  );

export const revoke: Handler<'firms', 'revoke'> = ({ invitationId }, { userId }) =>
  db.runTransaction(async tx => {
    const invitation = (await tx.get(invitations.doc(invitationId))).data();
    if (invitation) {
      allowIf((await readAsInviter(tx, userId, invitation)) !== null);
      tx.delete(invitations.doc(invitationId));
    }
  });
