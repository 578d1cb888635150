import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { customerWithCodeSource } from '../../api/customers';
import { Button } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import type { FiscalCode } from '../../domain/identifiers/fiscalCode';
import { useLiveList } from '../../hooks/useLiveList';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface SaveAsCustomerProps {
  fiscalCode: FiscalCode;
  isFound: boolean;
}

/** Goes through the form, where the user adds what the register lacks. */
export function SaveAsCustomer({ fiscalCode, isFound }: SaveAsCustomerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [customer] = useLiveList(customerWithCodeSource(useCompany().id, fiscalCode)).items;
  if (customer) {
    return (
      <Button
        label={t('register.openCustomer')}
        onPress={() => navigation.push('Customer', { id: customer.id })}
      />
    );
  }
  return (
    <Button
      icon="account-plus-outline"
      label={t(isFound ? 'register.saveAsCustomer' : 'register.typeIn')}
      onPress={() => navigation.navigate('CustomerForm', { fiscalCode })}
    />
  );
}
