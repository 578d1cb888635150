import { createContext, useContext } from 'react';
import { isAccountantOf } from '../domain/companies/access';
import type { Company } from '../domain/companies/company';
import { useProfile } from './ProfileContext';
import { useRequired } from './useRequired';

export const CompanyContext = createContext<Company | null>(null);

/** The open company, kept live. */
export function useCompany(): Company {
  return useRequired(CompanyContext, 'an open company');
}

/** For the screens that also work before a company is chosen. */
export function useCompanyIfAny(): Company | null {
  return useContext(CompanyContext);
}

export function useIsAccountant(): boolean {
  return isAccountantOf(useProfile(), useCompany());
}
