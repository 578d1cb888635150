import type { Handler } from '../core/context';
import { users } from '../core/firestore';
import { auditOf } from '../core/once';

/** Leaving a company hides nobody from its audit trail. Only a deleted account has no name. */
export const auditNames: Handler<'settings', 'auditNames'> = async ({ companyId, userIds }) => {
  async function nameOf(userId: string): Promise<[string, string | null]> {
    const lines = await auditOf(companyId).where('userId', '==', userId).limit(1).get();
    const profile = lines.empty ? null : (await users.doc(userId).get()).data();
    return [userId, profile?.displayName ?? null];
  }
  return Object.fromEntries(await Promise.all(userIds.map(nameOf)));
};
