import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { customerSource, statementLinesSource } from '../../api/customers';
import {
  Button,
  HeaderButton,
  Loaded,
  PagedList,
  Screen,
  useConfirm,
  useToast,
} from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { withRunningBalance } from '../../domain/customers/statement';
import { printedCodeOf } from '../../domain/parties/party';
import { useCall } from '../../hooks/useCall';
import { useLiveList } from '../../hooks/useLiveList';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import type { ScreenProps } from '../../navigation/types';
import { CustomerMenu } from './CustomerMenu';
import { CustomerSummary } from './CustomerSummary';
import { StatementRow } from './StatementRow';

export function CustomerScreen({ navigation, route }: ScreenProps<'Customer'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const companyId = useCompany().id;
  const live = useLiveRecord(customerSource(companyId, id));
  const statement = useLiveList(statementLinesSource(companyId, id));
  const removal = useCall('customers', 'remove');
  const confirm = useConfirm();
  const toast = useToast();
  const edit = (): void => navigation.navigate('CustomerForm', { id });

  // Not in the menu, which goes with the record, possibly before the reply comes.
  async function remove(name: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('customers.remove.title'),
      message: t('customers.remove.message', { name }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await removal.run({ customerId: id }, () => {
        toast.success(t('customers.remove.done'));
        navigation.goBack();
      });
    }
  }

  return (
    <Loaded live={live} screenTitle={t('customers.customer')}>
      {customer => (
        <Screen
          title={customer.name}
          subtitle={customer.fiscalCode ? `CUI ${printedCodeOf(customer)}` : t('customers.person')}
          scroll={false}
          footer={
            !customer.archived && (
              <Button
                icon="plus"
                label={t('customers.newInvoice')}
                onPress={() => navigation.navigate('InvoiceForm', { customerId: id })}
              />
            )
          }
          actions={
            <>
              <HeaderButton icon="pencil-outline" label={t('customers.edit')} onPress={edit} />
              <CustomerMenu
                customer={customer}
                canRemove={statement.items.length === 0}
                onRemove={() => remove(customer.name)}
              />
            </>
          }
        >
          <PagedList
            list={{ ...statement, items: withRunningBalance(statement.items, customer.balance) }}
            header={<CustomerSummary customer={customer} onEdit={edit} />}
            renderItem={line => <StatementRow line={line} />}
            empty={{ icon: 'receipt-text-outline', message: t('customers.statement.empty') }}
          />
        </Screen>
      )}
    </Loaded>
  );
}
