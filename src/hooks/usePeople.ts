import { useTranslation } from 'react-i18next';
import { useCompany } from '../context/CompanyContext';
import { useProfile } from '../context/ProfileContext';
import type { Person } from '../domain/companies/calls';
import { useFetched } from './useFetched';

export interface People {
  people: Person[];
  /** Someone who has left, or whose account is gone, has no name here any more. */
  nameOf(userId: string): string;
}

/** Those who can open the company. It makes a call, so use it in a screen and not in each row. */
export function usePeople(): People {
  const { t } = useTranslation();
  const { memberUserIds, firmId } = useCompany();
  const { displayName } = useProfile();
  const refreshOn = [memberUserIds, firmId, displayName];
  const { value: people } = useFetched('companies', 'people', {}, { saved: true, refreshOn });
  return {
    people: people ?? [],
    nameOf: userId =>
      people?.find(({ id }) => id === userId)?.displayName ??
      (people ? t('companies.formerMember') : '…'),
  };
}
