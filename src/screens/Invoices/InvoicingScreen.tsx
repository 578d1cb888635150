import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Segments, Toolbar } from '../../components';
import { NO_FILTER } from '../../domain/invoices/filter';
import type { TabRoutes } from '../../navigation/types';
import { CustomerList } from '../Customers/CustomerList';
import { ReceiptList } from '../Receipts/ReceiptList';
import { InvoiceList } from './list/InvoiceList';
import { QUICK_FILTERS } from './list/QuickFilters';

const PARTS = ['customers', 'invoices', 'receipts'] as const;

export function InvoicingScreen({
  route: { params },
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Invoicing'>): ReactElement {
  const { t } = useTranslation();
  const [part, setPart] = useState<(typeof PARTS)[number]>('invoices');
  const [filter, setFilter] = useState(NO_FILTER);
  const [search, setSearch] = useState('');

  const requested = params?.show;
  useEffect(() => {
    if (requested) {
      setPart('invoices');
      setFilter(QUICK_FILTERS[requested]);
      setSearch('');
      navigation.setParams({ show: undefined });
    }
  }, [requested, navigation]);

  return (
    <Column flex={1} gap="none">
      <Toolbar>
        <Segments
          options={PARTS.map(value => ({ value, label: t(`invoices.parts.${value}`) }))}
          value={part}
          onChange={setPart}
        />
      </Toolbar>
      {part === 'customers' && <CustomerList />}
      {part === 'invoices' && (
        <InvoiceList filter={filter} search={search} onFilter={setFilter} onSearch={setSearch} />
      )}
      {part === 'receipts' && <ReceiptList />}
    </Column>
  );
}
