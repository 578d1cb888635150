import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { customerSource, customersSource } from '../../api/customers';
import { PressableInput } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import type { Customer } from '../../domain/customers/customer';
import { useLiveList } from '../../hooks/useLiveList';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { CustomerSheet } from './CustomerSheet';

interface CustomerInputProps {
  /** The customer's id. */
  value: string | null;
  error?: string;
  /** Lets the user add a customer without leaving the sheet. */
  canAdd?: boolean;
  onChange(customer: Customer): void;
  onClear?(): void;
}

export function CustomerInput({
  value,
  canAdd = false,
  onChange,
  ...input
}: CustomerInputProps): ReactElement {
  const { t } = useTranslation();
  const companyId = useCompany().id;
  const [isOpen, setOpen] = useState(false);
  const [picked, setPicked] = useState<Customer | null>(null);
  const live = useLiveRecord(value ? customerSource(companyId, value) : null);
  // Offline, a customer with no saved record of their own may still be in the saved list.
  const saved = useLiveList(live.status === 'failed' ? customersSource(companyId, false) : null);
  const chosen = [live.value, picked, ...saved.items].find(customer => customer?.id === value);

  function pick(customer: Customer): void {
    setPicked(customer);
    setOpen(false);
    onChange(customer);
  }

  return (
    <>
      <PressableInput
        {...input}
        label={t('customers.customer')}
        placeholder={t('customers.choose')}
        value={chosen?.name ?? (live.status === 'ready' ? null : '…')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <CustomerSheet canAdd={canAdd} onPick={pick} onClose={() => setOpen(false)} />}
    </>
  );
}
