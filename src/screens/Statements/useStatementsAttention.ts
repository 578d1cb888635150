import { useTranslation } from 'react-i18next';
import { waitingStatementsSource } from '../../api/statements';
import { useCompany } from '../../context/CompanyContext';
import { periodOf, waitingCount } from '../../domain/statements/statement';
import { useLiveList } from '../../hooks/useLiveList';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { AttentionItem } from '../Reports/AttentionItem';

export function useStatementsAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { items } = useLiveList(waitingStatementsSource(useCompany().id));
  return items.map(statement => ({
    id: statement.id,
    icon: 'bank-outline',
    tone: 'info',
    title: t('statements.waiting', { count: waitingCount(statement) }),
    subtitle: periodOf(statement),
    onPress: () => navigation.navigate('Statement', { id: statement.id }),
  }));
}
