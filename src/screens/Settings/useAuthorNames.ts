import type { AuditLine } from '../../domain/records/audit';
import { useFetched } from '../../hooks/useFetched';
import { usePeople } from '../../hooks/usePeople';

/** Names the authors of these lines, also those who have left the company since. */
export function useAuthorNames(lines: AuditLine[]): (userId: string) => string {
  const { people, nameOf } = usePeople();
  const authorIds = [...new Set(lines.map(({ userId }) => userId))].sort();
  const userIds = authorIds.filter(userId => !people.some(({ id }) => id === userId));
  const wanted = people.length > 0 && userIds.length > 0 ? { userIds } : null;
  const formerNames = useFetched('settings', 'auditNames', wanted, { saved: true }).value;
  return userId => formerNames?.[userId] ?? nameOf(userId);
}
