import { useTranslation } from 'react-i18next';
import { toSubmitSource } from '../../api/efactura';
import { useCompany } from '../../context/CompanyContext';
import { formatDay } from '../../domain/dates/format';
import { deadlineOf } from '../../domain/efactura/submission';
import { dotted } from '../../domain/text/dotted';
import { useLiveList } from '../../hooks/useLiveList';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import type { AttentionItem } from '../Reports/AttentionItem';
import { urgencyOf } from './wording';

/** How many invoices wait to be submitted, and the nearest of their deadlines. */
export function useEfacturaAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const today = useToday();
  const { items, hasMore } = useLiveList(toSubmitSource(useCompany().id));
  if (items.length === 0) {
    return [];
  }
  const counted = t('efactura.attention.count', { count: items.length });
  const deadline = deadlineOf(items[0]);
  const { label, tone } = urgencyOf(t, deadline, today);
  return [
    {
      id: 'toSubmit',
      icon: 'cloud-upload-outline',
      tone,
      title: hasMore ? t('efactura.attention.atLeast', { counted }) : counted,
      subtitle: dotted(label, formatDay(deadline)),
      onPress: () =>
        items.length === 1
          ? openRecord({ type: 'invoice', id: items[0].id })
          : navigation.navigate('Efactura'),
    },
  ];
}
