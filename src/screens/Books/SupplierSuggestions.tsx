import type { ReactElement } from 'react';
import { purchasesSource } from '../../api/books';
import { Chip, Row } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import type { Purchase } from '../../domain/books/purchase';
import { matchesSearch } from '../../domain/text/searchKeys';
import { useDebounced } from '../../hooks/useDebounced';
import { useLiveList } from '../../hooks/useLiveList';

const MAX_SUGGESTIONS = 3;

interface SupplierSuggestionsProps {
  typed: string;
  /** Gets the latest purchase from that supplier. */
  onPick(purchase: Purchase): void;
}

export function SupplierSuggestions({
  typed,
  onPick,
}: SupplierSuggestionsProps): ReactElement | null {
  const { id } = useCompany();
  const search = useDebounced(typed.trim());
  const { items } = useLiveList(search ? purchasesSource(id, null, search) : null);
  const suggestions = items
    .filter(
      purchase => purchase === items.find(other => other.supplierName === purchase.supplierName),
    )
    .filter(({ supplierName }) => matchesSearch(typed, supplierName))
    .slice(0, MAX_SUGGESTIONS);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Row wrap gap="xs">
      {suggestions.map(purchase => (
        <Chip
          key={purchase.id}
          icon="history"
          label={purchase.supplierName}
          onPress={() => onPick(purchase)}
        />
      ))}
    </Row>
  );
}
