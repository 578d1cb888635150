import { useTranslation } from 'react-i18next';
import { invoicesSource } from '../../api/invoices';
import { useCompany } from '../../context/CompanyContext';
import { daysBetween } from '../../domain/dates/days';
import type { InvoiceFilter } from '../../domain/invoices/filter';
import type { Invoice } from '../../domain/invoices/invoice';
import { isOverdue } from '../../domain/invoices/state';
import { formatLei } from '../../domain/money/bani';
import { allOverdue } from '../../domain/receipts/collection';
import { dotted } from '../../domain/text/dotted';
import { useLiveList } from '../../hooks/useLiveList';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCollectionTotals } from '../Receipts/useCollectionTotals';
import type { AttentionItem } from '../Reports/AttentionItem';
import { QUICK_FILTERS } from './list/QuickFilters';

/** More than this many of a kind become one row, which leads to their list. */
const MAX_ROWS = 2;

function useFirstFew(filter: InvoiceFilter): Invoice[] {
  return useLiveList({ ...invoicesSource(useCompany().id, filter), pageSize: MAX_ROWS + 1 }).items;
}

function useOverdueRows(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const invoices = useFirstFew(QUICK_FILTERS.overdue).filter(invoice => isOverdue(invoice, today));
  const { count, amount } = allOverdue(useCollectionTotals().value ?? {}, today);
  const look = { icon: 'clock-alert-outline', tone: 'negative' } as const;

  if (count > MAX_ROWS) {
    return [
      {
        ...look,
        id: 'overdueInvoices',
        title: t('invoices.attention.manyOverdue', { count }),
        subtitle: t('invoices.attention.toCollect', { amount: formatLei(amount) }),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Invoicing', params: { show: 'overdue' } }),
      },
    ];
  }
  return invoices.map(({ id, dueDate, buyer, balance }) => ({
    ...look,
    id,
    title: t('invoices.attention.overdue', { count: daysBetween(dueDate, today) }),
    subtitle: dotted(buyer.name, formatLei(balance)),
    onPress: () => navigation.navigate('Invoice', { id }),
  }));
}

function useProformaRows(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const proformas = useFirstFew(QUICK_FILTERS.proformas);
  const look = { icon: 'file-replace-outline', tone: 'special' } as const;

  if (proformas.length > MAX_ROWS) {
    return [
      {
        ...look,
        id: 'waitingProformas',
        title: t('invoices.attention.manyProformas'),
        subtitle: `${proformas.map(({ fullNumber }) => fullNumber).join(', ')}…`,
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Invoicing', params: { show: 'proformas' } }),
      },
    ];
  }
  return proformas.map(({ id, fullNumber, buyer, grossTotal }) => ({
    ...look,
    id,
    title: t('invoices.attention.proforma', { number: fullNumber }),
    subtitle: dotted(buyer.name, formatLei(grossTotal)),
    onPress: () => navigation.navigate('Invoice', { id }),
  }));
}

export function useInvoicesAttention(): AttentionItem[] {
  return [...useOverdueRows(), ...useProformaRows()];
}
