import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, IconTile, Row, Text } from '../../components';
import { withNames } from '../../domain/feed/mentions';
import { formatLei } from '../../domain/money/bani';
import type { NotificationKind } from '../../domain/notifications/kinds';
import { dotted } from '../../domain/text/dotted';
import { useMoment } from '../../hooks/useMoment';
import { nameAmong } from '../../i18n/nameAmong';
import type { IconName, Tone } from '../../theme';
import type { DescribedNotification } from './useNotifications';
import type { TFunction } from 'i18next';

const LOOKS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  issue_fiscal: { icon: 'file-replace-outline', tone: 'special' },
  receipt: { icon: 'cash-check', tone: 'positive' },
  overdue: { icon: 'clock-alert-outline', tone: 'negative' },
  mention: { icon: 'at', tone: 'info' },
};

function wordsOf(t: TFunction, { facts }: DescribedNotification): { name: string; detail: string } {
  if ('text' in facts) {
    const nameOf = nameAmong(t, facts.names);
    return { name: nameOf(facts.authorId), detail: withNames(facts.text, nameOf) };
  }
  return { name: facts.fullNumber, detail: dotted(facts.customerName, formatLei(facts.amount)) };
}

interface NotificationCardProps {
  notification: DescribedNotification;
  onPress(): void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const { kind, facts, read, companyName, createdAt } = notification;
  const { name, detail } = wordsOf(t, notification);
  const moment = useMoment(createdAt);
  const isOutdated = kind !== 'mention' && 'isOutdated' in facts && facts.isOutdated;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile {...LOOKS[kind]} />
        <Column flex={1} gap="none">
          <Text variant="label" bold={!read}>
            {t(`notifications.titles.${kind}`, { name })}
          </Text>
          <Text variant="detail" muted={read} numberOfLines={2}>
            {detail}
          </Text>
          <Row weights={[1, 0, 0]} align="center">
            <Text variant="caption" muted>
              {dotted(companyName, moment)}
            </Text>
            {isOutdated && <Badge label={t(`notifications.outdated.${kind}`)} />}
            {!read && <Badge label={t('notifications.unread')} tone="primary" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
