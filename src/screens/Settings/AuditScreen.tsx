import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { auditSource } from '../../api/settings';
import { Avatar, Icon, ListCard, PagedList, Screen } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { formatDayAndTime } from '../../domain/dates/formatDayAndTime';
import { dotted } from '../../domain/text/dotted';
import { useLiveList } from '../../hooks/useLiveList';
import { usePeople } from '../../hooks/usePeople';
import { describeAction } from '../../i18n/describeAction';
import { useOpenRecord } from '../../navigation/useOpenRecord';

export function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const lines = useLiveList(auditSource(company.id));
  const { nameOf } = usePeople();
  const openRecord = useOpenRecord();
  return (
    <Screen title={t('settings.rows.Audit.title')} subtitle={company.name} scroll={false}>
      <PagedList
        list={lines}
        empty={{ icon: 'history', message: t('settings.noAudit') }}
        renderItem={({ userId, action, label, subject, at }) => (
          <ListCard
            leading={<Avatar name={nameOf(userId)} size="small" />}
            title={dotted(describeAction(t, action), label)}
            subtitle={dotted(nameOf(userId), formatDayAndTime(at))}
            trailing={subject && <Icon name="chevron-right" size={22} />}
            onPress={subject ? () => openRecord(subject) : undefined}
          />
        )}
      />
    </Screen>
  );
}
