import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { auditSource } from '../../api/settings';
import { PagedList, Screen } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { heldWhile } from '../../hooks/heldWhile';
import { useLiveList } from '../../hooks/useLiveList';
import { usePeople } from '../../hooks/usePeople';
import { AuditCard } from './AuditCard';

export function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const lines = useLiveList(auditSource(company.id));
  const { nameOf, loading } = usePeople(lines.items.map(({ userId }) => userId));

  return (
    <Screen title={t('settings.rows.Audit.title')} subtitle={company.name} scroll={false}>
      <PagedList
        list={heldWhile(loading, lines)}
        empty={{ icon: 'history', message: t('settings.noAudit') }}
        renderItem={line => <AuditCard line={line} author={nameOf(line.userId)} />}
      />
    </Screen>
  );
}
