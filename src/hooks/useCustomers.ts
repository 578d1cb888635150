import { customerSearchSource, customersSource } from '../api/customers';
import { useCompany } from '../context/CompanyContext';
import { type Customer, customersMatching } from '../domain/customers/customer';
import { sortedByName, wordsOf } from '../domain/text/fold';
import type { LiveList } from './liveState';
import { useDebounced } from './useDebounced';
import { useLiveList } from './useLiveList';

/** Searches the loaded customers, and asks the server only when it has more and can be reached. */
export function useCustomers(search: string, archived = false): LiveList<Customer> {
  const companyId = useCompany().id;
  const loaded = useLiveList(customersSource(companyId, archived));
  const settled = useDebounced(search);
  const asksServer = loaded.hasMore && !loaded.stale && wordsOf(settled).length > 0;
  const found = useLiveList(asksServer ? customerSearchSource(companyId, archived, settled) : null);

  if (wordsOf(search).length === 0) {
    return loaded;
  }
  return asksServer
    ? { ...found, items: sortedByName(found.items) }
    : { ...loaded, items: customersMatching(loaded.items, search), hasMore: false };
}
