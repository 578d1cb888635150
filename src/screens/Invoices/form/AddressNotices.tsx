import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import type { Customer } from '../../../domain/customers/customer';
import { isCompleteAddress } from '../../../domain/parties/address';
import type { Party } from '../../../domain/parties/party';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** Leads to where an incomplete address is mended. The form waits underneath, as it was. */
export function AddressNotices({ customer }: { customer: Customer | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const company = useCompany();

  const notice = ({ name, address }: Party, onPress: () => void): ReactElement | false =>
    !isCompleteAddress(address) && (
      <Notice
        tone="warning"
        message={t('errors.invoices.incompleteAddress', { name })}
        action={{ label: t('invoices.form.completeAddress'), onPress }}
      />
    );

  return (
    <>
      {notice(company, () => navigation.push('CompanySettings'))}
      {customer && notice(customer, () => navigation.push('CustomerForm', { id: customer.id }))}
    </>
  );
}
