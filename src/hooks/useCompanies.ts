import { useEffect } from 'react';
import { companiesSource } from '../api/companies';
import { useProfile } from '../context/ProfileContext';
import { useUserScope } from '../context/UserContext';
import type { Company } from '../domain/companies/company';
import type { LiveList } from './liveState';
import { useLiveList } from './useLiveList';

/** The companies that the user can open. The saved copies of any others are dropped. */
export function useCompanies(): LiveList<Company> {
  const { cache } = useUserScope();
  const companies = useLiveList(companiesSource(useProfile()));
  const { items, confirmed, hasMore } = companies;

  useEffect(() => {
    if (confirmed && !hasMore) {
      cache.forgetCompanies(companyId => !items.some(({ id }) => id === companyId));
    }
  }, [items, confirmed, hasMore, cache]);

  return companies;
}
