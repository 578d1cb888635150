import { companiesSource } from '../api/companies';
import { useProfile } from '../context/ProfileContext';
import type { Company } from '../domain/companies/company';
import type { LiveList } from './liveState';
import { useLiveList } from './useLiveList';

/** The companies that the user can open. */
export function useCompanies(): LiveList<Company> {
  return useLiveList(companiesSource(useProfile()));
}
