import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toConfirmSource } from '../../api/documents';
import { PagedList, Screen } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { useLiveList } from '../../hooks/useLiveList';
import { DocumentCard } from './DocumentCard';

export function ToConfirmScreen(): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const documents = useLiveList(toConfirmSource(company.id));
  return (
    <Screen title={t('documents.toConfirm.title')} subtitle={company.name} scroll={false}>
      <PagedList
        list={documents}
        renderItem={document => <DocumentCard document={document} />}
        empty={{ icon: 'check-all', tone: 'positive', message: t('documents.toConfirm.none') }}
      />
    </Screen>
  );
}
