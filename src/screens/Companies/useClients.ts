import { useState } from 'react';
import type { Company } from '../../domain/companies/company';
import { MAX_COMPANIES_AT_ONCE } from '../../domain/feed/calls';
import type { Attention } from '../../domain/feed/clients';
import type { LiveList } from '../../hooks/liveState';
import { useAcrossCompanies } from '../../hooks/useAcrossCompanies';
import { useDebounced } from '../../hooks/useDebounced';
import { useStable } from '../../hooks/useStable';

const PAGE_SIZE = 20;

export type Client = Company & { attention?: Attention };

/** The companies with what waits in each, which is worked out only for those on show. */
export function useClients(companies: LiveList<Company>, onlyToDo: boolean): LiveList<Client> {
  const [count, setCount] = useState(PAGE_SIZE);
  const shown = onlyToDo ? companies.items : companies.items.slice(0, count);
  const ids = useStable(shown.slice(0, MAX_COMPANIES_AT_ONCE).map(({ id }) => id));
  const companyIds = useDebounced(ids);
  const { value, ...state } = useAcrossCompanies(
    'feed',
    'attention',
    companyIds.length > 0 ? { companyIds } : null,
    { view: onlyToDo ? 'all' : 'shown' },
  );

  const waiting = new Map(value?.map(attention => [attention.companyId, attention]));
  const items = shown.map(company => ({ ...company, attention: waiting.get(company.id) }));
  if (onlyToDo) {
    return { ...companies, ...state, items: items.filter(({ attention }) => attention) };
  }
  return shown.length < companies.items.length
    ? { ...companies, items, hasMore: true, loadMore: () => setCount(count * 2) }
    : { ...companies, items };
}
