import { documentsSource } from '../../../api/documents';
import { useCompany } from '../../../context/CompanyContext';
import {
  type DocumentFilters,
  type FoundDocument,
  MAX_SEARCH_LENGTH,
} from '../../../domain/documents/search';
import type { LiveList } from '../../../hooks/liveState';
import { useDebounced } from '../../../hooks/useDebounced';
import { useLiveList } from '../../../hooks/useLiveList';
import { countSheetFilters } from './filters';
import { useSearch } from './useSearch';

/** A category's documents are a saved list, which works offline. Anything finer is a search. */
export function useDocuments(
  typed: string,
  filters: DocumentFilters,
): { documents: LiveList<FoundDocument>; isSearch: boolean } {
  const companyId = useCompany().id;
  const text = useDebounced(typed.trim().slice(0, MAX_SEARCH_LENGTH));
  const isSearch = text !== '' || countSheetFilters(filters) > 0;
  const listed = useLiveList(isSearch ? null : documentsSource(companyId, filters.category));
  const found = useSearch(isSearch ? { text, filters } : null);
  return { documents: isSearch ? found : listed, isSearch };
}
