import { useTranslation } from 'react-i18next';
import { toConfirmSource } from '../../api/documents';
import { useCompany } from '../../context/CompanyContext';
import { useLiveList } from '../../hooks/useLiveList';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { AttentionItem } from '../Reports/AttentionItem';

/** One row that counts the documents to confirm, or none. */
export function useDocumentsAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { items, hasMore } = useLiveList(toConfirmSource(useCompany().id));
  if (items.length === 0) {
    return [];
  }
  return [
    {
      id: 'documentsToConfirm',
      icon: 'file-document-check-outline',
      tone: 'warning',
      title: hasMore
        ? t('documents.toConfirm.many', { least: items.length })
        : t('documents.toConfirm.count', { count: items.length }),
      subtitle: t('documents.toConfirm.hint'),
      onPress: () =>
        items.length === 1
          ? navigation.navigate('Document', { id: items[0].id })
          : navigation.navigate('DocumentsToConfirm'),
    },
  ];
}
