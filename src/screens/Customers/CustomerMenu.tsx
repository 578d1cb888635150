import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderMenu } from '../../components';
import type { Customer } from '../../domain/customers/customer';
import { useCall } from '../../hooks/useCall';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface CustomerMenuProps {
  customer: Customer;
  canRemove: boolean;
  onRemove(): void;
}

export function CustomerMenu({ customer, canRemove, onRemove }: CustomerMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: customerId, name, fiscalCode, archived } = customer;
  const toggleArchived = useCall('customers', archived ? 'restore' : 'archive');

  return (
    <HeaderMenu
      title={name}
      actions={[
        fiscalCode !== null && {
          label: t('register.checkThis'),
          icon: 'shield-search',
          onPress: () => navigation.push('CompanyCheck', { fiscalCode }),
        },
        {
          label: t(archived ? 'customers.restore' : 'common.archive'),
          subtitle: archived ? undefined : t('customers.archiveHint'),
          icon: archived ? 'archive-arrow-up-outline' : 'archive-outline',
          onPress: () => toggleArchived.run({ customerId }),
        },
        canRemove && {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: onRemove,
        },
      ]}
    />
  );
}
