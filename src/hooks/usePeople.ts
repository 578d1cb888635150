import { useTranslation } from 'react-i18next';
import { useCompany } from '../context/CompanyContext';
import { useProfile } from '../context/ProfileContext';
import type { Person } from '../domain/companies/calls';
import { MAX_NAMES_AT_ONCE } from '../domain/companies/limits';
import { nameAmong } from '../i18n/nameAmong';
import { useFetched } from './useFetched';

export interface People {
  /** Those who can open the company. */
  people: Person[];
  /** The first names are on their way. A list that shows names waits for them. */
  loading: boolean;
  /** A deleted account is shown as anonymised. */
  nameOf(userId: string): string;
}

/**
 * Names the company's people, and those of `shownIds` who have since left. It makes a call, so use
 * it in a screen and not in each row.
 */
export function usePeople(shownIds: string[] = []): People {
  const { t } = useTranslation();
  const { memberUserIds, firmId } = useCompany();
  const profile = useProfile();
  const refreshOn = [memberUserIds, firmId, profile.displayName];
  const { value: people, status } = useFetched(
    'companies',
    'people',
    {},
    { saved: true, refreshOn },
  );
  const present = new Map(
    [...(people ?? []), profile].map(({ id, displayName }) => [id, displayName]),
  );

  const absentIds = [...new Set(shownIds)].filter(id => !present.has(id));
  const userIds = absentIds.slice(0, MAX_NAMES_AT_ONCE).sort();
  const wanted = people && userIds.length > 0 ? { userIds } : null;
  const { value: absent } = useFetched('companies', 'names', wanted, { saved: true });

  return {
    people: people ?? [],
    loading: status === 'loading',
    nameOf: userId =>
      present.get(userId) ?? (absent ? nameAmong(t, absent)(userId) : t('shell.someUser')),
  };
}
