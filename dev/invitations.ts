import type { Actor } from './actors';

/** The guest joins the company that the inviter acts in, and is returned acting in it. */
export async function addMember(inviter: Actor, guest: Actor): Promise<Actor> {
  const { code } = await inviter.call('firms', 'inviteMember', {});
  await guest.at(inviter.now()).call('firms', 'join', { code });
  return guest.in(inviter.companyId);
}

export async function addOwner(admin: Actor, guest: Actor): Promise<Actor> {
  const owner = await addMember(admin, guest);
  await admin.call('firms', 'nameOwner', { userId: owner.userId });
  return owner;
}

export async function addColleague(admin: Actor, guest: Actor): Promise<Actor> {
  const { code } = await admin.call('firms', 'inviteToFirm', { kind: 'accountant' });
  await guest.call('firms', 'join', { code });
  return guest.in(admin.companyId);
}
