import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Column, Icon, Row, Text } from '../../components';
import { formatDayAndTime } from '../../domain/dates/formatDayAndTime';
import type { AuditLine } from '../../domain/records/audit';
import { dotted } from '../../domain/text/dotted';
import { describeAction } from '../../i18n/describeAction';
import { useOpenRecord } from '../../navigation/useOpenRecord';

export function AuditCard({ line, author }: { line: AuditLine; author: string }): ReactElement {
  const { action, label, subject, at } = line;
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  return (
    <Card onPress={subject ? () => openRecord(subject) : undefined}>
      <Row gap="md">
        <Avatar name={author} size="small" />
        <Column flex={1} gap="none">
          <Text variant="strong">{describeAction(t, action)}</Text>
          {!!label && <Text variant="detail">{label}</Text>}
          <Text variant="caption" muted>
            {dotted(author, formatDayAndTime(at))}
          </Text>
        </Column>
        {subject && <Icon name="chevron-right" size={22} />}
      </Row>
    </Card>
  );
}
