import { useTranslation } from 'react-i18next';
import { firstDuePurchasesSource } from '../../api/books';
import { useCompany } from '../../context/CompanyContext';
import { isOverdue, leftToSettle } from '../../domain/books/purchase';
import { daysBetween } from '../../domain/dates/days';
import { formatLei } from '../../domain/money/bani';
import { dotted } from '../../domain/text/dotted';
import { useLiveList } from '../../hooks/useLiveList';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { AttentionItem } from '../Reports/AttentionItem';

export function usePurchasesAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { items } = useLiveList(firstDuePurchasesSource(useCompany().id));
  return items
    .filter(purchase => isOverdue(purchase, today))
    .map(purchase => ({
      id: purchase.id,
      icon: 'cart-outline',
      tone: 'warning',
      title: t('books.purchase.overdue', { count: daysBetween(purchase.dueDate, today) }),
      subtitle: dotted(purchase.supplierName, formatLei(leftToSettle(purchase))),
      onPress: () => navigation.navigate('Purchase', { id: purchase.id }),
    }));
}
