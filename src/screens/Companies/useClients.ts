import { useEffect, useReducer } from 'react';
import type { Company } from '../../domain/companies/company';
import { MAX_COMPANIES_AT_ONCE } from '../../domain/feed/calls';
import { type Attention, needsAttention } from '../../domain/feed/clients';
import type { LiveList } from '../../hooks/liveState';
import { useAcrossCompanies } from '../../hooks/useAcrossCompanies';
import { useDebounced } from '../../hooks/useDebounced';
import { useStable } from '../../hooks/useStable';

const PAGE_SIZE = 20;
const SCREENFUL = 8;

export type Client = Company & { attention?: Attention };

/** The companies with what waits in each, which is counted only as far as the list has come. */
export function useClients(companies: LiveList<Company>, onlyToDo: boolean): LiveList<Client> {
  const [count, loadMore] = useReducer((before: number) => before * 2, PAGE_SIZE);
  const reached = companies.items.slice(0, count);
  const hasMore = reached.length < companies.items.length;
  const ids = useStable(reached.slice(0, MAX_COMPANIES_AT_ONCE).map(({ id }) => id));
  const companyIds = useDebounced(ids);
  const input = companyIds.length > 0 ? { companyIds } : null;
  const { value, ...counting } = useAcrossCompanies('feed', 'attention', input);

  const counted = new Set(value?.map(({ companyId }) => companyId));
  const isCounted = ids.every(id => counted.has(id));
  const waiting = new Map(value?.filter(needsAttention).map(each => [each.companyId, each]));
  const clients = reached.map(company => ({ ...company, attention: waiting.get(company.id) }));
  const toDo = clients.filter(({ attention }) => attention);

  const looksFurther = onlyToDo && isCounted && hasMore && toDo.length < SCREENFUL;
  useEffect(() => {
    if (looksFurther) {
      loadMore();
    }
  }, [looksFurther, count]);

  const list = hasMore ? { ...companies, hasMore, loadMore } : companies;
  if (!onlyToDo) {
    return { ...list, items: clients };
  }
  const untilCounted = counting.problem ? 'failed' : 'loading';
  return { ...list, ...counting, items: toDo, status: isCounted ? 'ready' : untilCounted };
}
