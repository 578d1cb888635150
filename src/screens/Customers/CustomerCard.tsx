import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components';
import type { Customer } from '../../domain/customers/customer';
import { townOf } from '../../domain/parties/address';
import { printedCodeOf } from '../../domain/parties/party';
import { dotted } from '../../domain/text/dotted';

interface CustomerCardProps {
  customer: Customer;
  onPress(): void;
}

export function CustomerCard({ customer, onPress }: CustomerCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, address, balance } = customer;
  const label = t(balance > 0 ? 'customers.toCollect' : 'customers.toRefund');
  return (
    <ListCard
      title={name}
      subtitle={dotted(printedCodeOf(customer) ?? t('customers.person'), townOf(address))}
      {...(balance !== 0 && {
        amount: Math.abs(balance),
        badge: { label, tone: balance > 0 ? 'info' : 'warning' },
      })}
      onPress={onPress}
    />
  );
}
