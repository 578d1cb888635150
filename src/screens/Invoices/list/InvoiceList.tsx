import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  type EmptyStateProps,
  FloatingButton,
  PagedList,
  SearchBox,
  Toolbar,
} from '../../../components';
import { type InvoiceFilter, NO_FILTER } from '../../../domain/invoices/filter';
import { useDebounced } from '../../../hooks/useDebounced';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { DraftCard } from './DraftCard';
import { FilterSheet } from './FilterSheet';
import { InvoiceCard } from './InvoiceCard';
import { OpenTotal } from './OpenTotal';
import { QuickFilters } from './QuickFilters';
import { useInvoiceList } from './useInvoiceList';

interface InvoiceListProps {
  filter: InvoiceFilter;
  search: string;
  onFilter(filter: InvoiceFilter): void;
  onSearch(search: string): void;
}

export function InvoiceList({
  filter,
  search,
  onFilter,
  onSearch,
}: InvoiceListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isFiltering, setFiltering] = useState(false);
  const list = useInvoiceList(filter, useDebounced(search));
  const activeFilters = Object.values(filter).filter(value => value !== null).length;
  const isNarrowed = activeFilters > 0 || search !== '';
  const add = {
    label: t('invoices.form.title'),
    onPress: () => navigation.navigate('InvoiceForm'),
  };

  function showAll(): void {
    onFilter(NO_FILTER);
    onSearch('');
  }

  const paused: EmptyStateProps = {
    icon: 'magnify',
    message: t('invoices.list.paused'),
    action: { label: t('invoices.list.searchOn'), onPress: list.loadMore },
  };
  const empty: EmptyStateProps = isNarrowed
    ? {
        icon: 'magnify',
        message: t('invoices.list.noMatch'),
        action: { label: t('common.clearFilters'), onPress: showAll },
      }
    : {
        icon: 'receipt-text-plus-outline',
        title: t('invoices.list.empty'),
        message: t('invoices.list.emptyHint'),
        action: add,
      };

  return (
    <>
      <Toolbar>
        <SearchBox
          value={search}
          placeholder={t('invoices.list.search')}
          activeFilters={activeFilters}
          onChange={onSearch}
          onFilter={() => setFiltering(true)}
        />
        <QuickFilters filter={filter} onChange={onFilter} />
      </Toolbar>
      <PagedList
        list={list}
        renderItem={item =>
          'ownerId' in item ? <DraftCard draft={item} /> : <InvoiceCard invoice={item} />
        }
        empty={list.isPaused ? paused : empty}
        footer={
          list.isPaused
            ? list.items.length > 0 && <EmptyState {...paused} />
            : list.status === 'ready' &&
              !list.hasMore &&
              (!isNarrowed || filter.status === 'open') && (
                <Button
                  variant="text"
                  icon="history"
                  label={t('invoices.opening.add')}
                  onPress={() => navigation.navigate('OpeningInvoice')}
                />
              )
        }
      />
      <OpenTotal />
      <FloatingButton {...add} />
      {isFiltering && (
        <FilterSheet filter={filter} onApply={onFilter} onClose={() => setFiltering(false)} />
      )}
    </>
  );
}
