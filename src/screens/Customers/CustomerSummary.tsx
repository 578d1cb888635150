import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Column, DetailRow, Notice, Section, Text } from '../../components';
import type { Customer } from '../../domain/customers/customer';
import { formatIban } from '../../domain/identifiers/iban';
import { formatAddress, isCompleteAddress } from '../../domain/parties/address';
import { ReminderButton } from './ReminderButton';

interface CustomerSummaryProps {
  customer: Customer;
  onEdit(): void;
}

/** All that comes above the lines of the statement. */
export function CustomerSummary({ customer, onEdit }: CustomerSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { name, fiscalCode, balance, regNumber, address, email, iban } = customer;
  return (
    <Column gap="md">
      {customer.archived && (
        <Notice tone="neutral" icon="archive-outline" message={t('customers.isArchived')} />
      )}
      <Card>
        <Column gap="none" align="start">
          <Text variant="detail" muted>
            {t(balance < 0 ? 'customers.toRefund' : 'customers.toCollect')}
          </Text>
          <Amount size="large" value={Math.abs(balance)} />
        </Column>
        {balance > 0 && <ReminderButton customer={customer} />}
      </Card>
      <Card>
        <DetailRow label={t(fiscalCode ? 'companies.name' : 'companies.personName')} value={name} />
        {regNumber !== '' && <DetailRow label={t('companies.regNumber')} value={regNumber} />}
        <DetailRow label={t('companies.address')} value={formatAddress(address)} />
        {email !== null && <DetailRow label={t('customers.email')} value={email} />}
        {iban !== null && <DetailRow label={t('customers.iban')} value={formatIban(iban)} />}
      </Card>
      {!isCompleteAddress(address) && (
        <Notice
          tone="warning"
          message={t('customers.incompleteAddress')}
          action={{ label: t('customers.completeAddress'), onPress: onEdit }}
        />
      )}
      <Section title={t('customers.statement.title')} />
    </Column>
  );
}
