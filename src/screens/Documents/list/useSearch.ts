import { useState } from 'react';
import { lastChangedSource } from '../../../api/documents';
import { useCompany } from '../../../context/CompanyContext';
import type { DocumentFilters, FoundDocument } from '../../../domain/documents/search';
import type { LiveList } from '../../../hooks/liveState';
import { useFetched } from '../../../hooks/useFetched';
import { useLiveList } from '../../../hooks/useLiveList';
import { useStable } from '../../../hooks/useStable';

interface Paging {
  /** The search, and the state of the documents, that these pages belong to. */
  of: unknown;
  earlier: FoundDocument[];
  after: string | null;
}

const FIRST_PAGE: Paging = { of: null, earlier: [], after: null };

/** The server's hits, a page at a time. The search starts over when any document changes. */
export function useSearch(
  search: { text: string; filters: DocumentFilters } | null,
): LiveList<FoundDocument> {
  const companyId = useCompany().id;
  const refreshOn = useLiveList(lastChangedSource(companyId)).items[0]?.updatedAt;
  const current = useStable({ search, refreshOn });
  const [paging, setPaging] = useState(FIRST_PAGE);
  const { earlier, after } = paging.of === current ? paging : FIRST_PAGE;

  const request = search && { ...search, after };
  const { value: page, ...state } = useFetched('documents', 'search', request, {
    saved: false,
    refreshOn,
  });
  const items = [...earlier, ...(page?.documents ?? [])];
  return {
    ...state,
    items,
    hasMore: !!page?.next,
    loadMore: () => page?.next && setPaging({ of: current, earlier: items, after: page.next }),
  };
}
