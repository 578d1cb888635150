import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type EmptyStateProps, PagedList } from '../../components';
import type { Customer } from '../../domain/customers/customer';
import { useCustomers } from '../../hooks/useCustomers';
import { CustomerCard } from './CustomerCard';

interface CustomerResultsProps {
  search: string;
  archived?: boolean;
  onPick(customer: Customer): void;
  /** Offered when there are no customers yet. */
  onAdd?(): void;
}

export function CustomerResults({
  search,
  archived,
  onPick,
  onAdd,
}: CustomerResultsProps): ReactElement {
  const { t } = useTranslation();
  const customers = useCustomers(search, archived);

  function emptyState(): EmptyStateProps {
    if (search.trim() !== '') {
      return { icon: 'magnify', message: t('customers.noMatch') };
    }
    if (archived) {
      return { icon: 'archive-outline', message: t('customers.noneArchived') };
    }
    return {
      icon: 'account-multiple-outline',
      title: t('customers.none'),
      message: t('customers.noneHint'),
      action: onAdd && { label: t('customers.addFirst'), onPress: onAdd },
    };
  }

  return (
    <PagedList
      list={customers}
      renderItem={customer => <CustomerCard customer={customer} onPress={() => onPick(customer)} />}
      empty={emptyState()}
    />
  );
}
