import type { TFunction } from 'i18next';

/** Looks a user up in the names that came with a reply. A deleted account is not among them. */
export function nameAmong(t: TFunction, names: Record<string, string>): (userId: string) => string {
  const known = new Map(Object.entries(names));
  return userId => known.get(userId) ?? t('companies.formerMember');
}
