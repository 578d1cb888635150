import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { auditSource } from '../../api/settings';
import { PagedList, Screen } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { useFetched } from '../../hooks/useFetched';
import { useLiveList } from '../../hooks/useLiveList';
import { AuditCard } from './AuditCard';

export function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const lines = useLiveList(auditSource(company.id));
  const userIds = [...new Set(lines.items.map(({ userId }) => userId))].sort();
  const wanted = userIds.length > 0 ? { userIds } : null;
  const names = useFetched('settings', 'auditNames', wanted, { saved: true }).value;
  const nameOf = (userId: string): string =>
    names ? (names[userId] ?? t('companies.formerMember')) : '…';

  return (
    <Screen title={t('settings.rows.Audit.title')} subtitle={company.name} scroll={false}>
      <PagedList
        list={lines}
        empty={{ icon: 'history', message: t('settings.noAudit') }}
        renderItem={line => <AuditCard line={line} author={nameOf(line.userId)} />}
      />
    </Screen>
  );
}
