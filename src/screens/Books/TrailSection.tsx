import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, Section } from '../../components';
import type { Trail } from '../../domain/books/trail';
import { formatDay } from '../../domain/dates/format';
import { formatDayAndTime } from '../../domain/dates/formatDayAndTime';
import { dotted } from '../../domain/text/dotted';
import type { People } from '../../hooks/usePeople';

interface TrailSectionProps extends Pick<People, 'nameOf'> {
  trail: Trail;
}

export function TrailSection({ trail, nameOf }: TrailSectionProps): ReactElement {
  const { t } = useTranslation();
  const { createdBy, createdAt, reversal } = trail;
  return (
    <Section title={t('books.trail.title')}>
      <Card divided>
        <ActionRow
          icon="pencil-outline"
          title={t('books.trail.recordedBy', { name: nameOf(createdBy) })}
          subtitle={formatDayAndTime(createdAt)}
        />
        {reversal && (
          <ActionRow
            icon="undo-variant"
            tone="negative"
            title={t('books.trail.reversedBy', { name: nameOf(reversal.userId) })}
            subtitle={dotted(
              formatDayAndTime(reversal.at),
              t('books.trail.bookedOn', { date: formatDay(reversal.date) }),
              reversal.reason,
            )}
          />
        )}
      </Card>
    </Section>
  );
}
