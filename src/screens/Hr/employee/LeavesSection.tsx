import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Button, Card, Section, Text } from '../../../components';
import { formatDay } from '../../../domain/dates/format';
import { workingDaysBetween } from '../../../domain/dates/workingDays';
import type { Employee, Leave } from '../../../domain/hr/employee';
import { STATUS_LOOKS } from '../looks';
import { LeaveSheet } from './LeaveSheet';

const SHOWN_AT_FIRST = 3;

export function LeavesSection({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<{ leave: Leave | null } | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const latestFirst = [...employee.leaves].reverse();
  const shown = showsAll ? latestFirst : latestFirst.slice(0, SHOWN_AT_FIRST);

  return (
    <Section
      title={t('hr.employee.leaves')}
      action={{
        icon: 'plus',
        label: t('hr.employee.addLeave'),
        onPress: () => setOpened({ leave: null }),
      }}
    >
      <Card divided={shown.length > 0}>
        {shown.length === 0 && (
          <Text variant="detail" muted>
            {t('hr.employee.noLeaves')}
          </Text>
        )}
        {shown.map(leave => (
          <ActionRow
            key={leave.from}
            {...STATUS_LOOKS[leave.status]}
            title={t(`hr.employee.leaveKinds.${leave.status}`)}
            subtitle={[
              `${formatDay(leave.from)} – ${formatDay(leave.to)}`,
              t('hr.workingDays', { count: workingDaysBetween(leave.from, leave.to).length }),
            ].join('\n')}
            onPress={() => setOpened({ leave })}
          />
        ))}
        {shown.length < latestFirst.length && (
          <Button variant="text" label={t('common.showMore')} onPress={() => setShowsAll(true)} />
        )}
      </Card>
      {opened && (
        <LeaveSheet employee={employee} leave={opened.leave} onClose={() => setOpened(null)} />
      )}
    </Section>
  );
}
