import type { ReactElement } from 'react';
import { itemsSource } from '../../../api/invoices';
import { Chip, Strip } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import type { Item } from '../../../domain/invoices/item';
import { useDebounced } from '../../../hooks/useDebounced';
import { useLiveList } from '../../../hooks/useLiveList';

interface ItemSuggestionsProps {
  typed: string;
  onPick(item: Item): void;
}

export function ItemSuggestions({ typed, onPick }: ItemSuggestionsProps): ReactElement | null {
  const { items } = useLiveList(itemsSource(useCompany().id, useDebounced(typed)));
  if (items.length === 0) {
    return null;
  }
  return (
    <Strip>
      {items.map(item => (
        <Chip key={item.id} icon="history" label={item.description} onPress={() => onPick(item)} />
      ))}
    </Strip>
  );
}
