import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { companySource } from '../api/companies';
import { useToast } from '../components';
import { CompanyContext } from '../context/CompanyContext';
import { useProfile } from '../context/ProfileContext';
import { useUserScope } from '../context/UserContext';
import { canOpen } from '../domain/companies/access';
import { useLiveRecord } from '../hooks/useLiveRecord';
import { AppNavigator } from './AppNavigator';
import { Splash } from './Splash';

/** Opens the chosen company, and falls back to the switcher when it cannot be opened. */
export function CompanyGate(): ReactElement {
  const toast = useToast();
  const profile = useProfile();
  const { cache, choice } = useUserScope();
  const companyId = useStore(choice, state => state.companyId);
  const {
    value: company,
    status,
    problem,
  } = useLiveRecord(companyId ? companySource(companyId) : null);

  const isShutOut = company !== null && !canOpen(profile, company);
  const failure = isShutOut ? 'common.forbidden' : status === 'failed' && problem?.code;

  useEffect(() => {
    if (failure) {
      toast.failure({ code: failure });
      choice.setState({ companyId: null, opening: null });
    }
    if (failure === 'common.forbidden') {
      cache.forgetCompanies(id => id === companyId);
    }
  }, [failure, companyId, cache, choice, toast]);

  if (failure || companyId === undefined || status === 'loading') {
    return <Splash />;
  }
  // The key drops every screen of the previous company, with whatever it was still loading.
  return (
    <CompanyContext key={companyId} value={company}>
      <AppNavigator />
    </CompanyContext>
  );
}
