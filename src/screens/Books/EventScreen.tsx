import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eventSource } from '../../api/books';
import { Amount, Badge, Button, Card, DetailRow, Loaded, Row, Screen } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { type BookEvent, EVENT_SHAPES } from '../../domain/books/event';
import { peopleOn } from '../../domain/books/trail';
import { formatDay, formatMonth } from '../../domain/dates/format';
import { formatLei } from '../../domain/money/bani';
import { useCall } from '../../hooks/useCall';
import { useLanguage } from '../../hooks/useLanguage';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { usePeople } from '../../hooks/usePeople';
import type { ScreenProps } from '../../navigation/types';
import { RateRows } from './RateRows';
import { ReverseSheet } from './ReverseSheet';
import { TrailSection } from './TrailSection';

export function EventScreen({ route }: ScreenProps<'BookEvent'>): ReactElement {
  const { t } = useTranslation();
  const live = useLiveRecord(eventSource(useCompany().id, route.params.id));
  return (
    <Loaded live={live} screenTitle={t('books.event.title')}>
      {event => <EventDetail event={event} />}
    </Loaded>
  );
}

function EventDetail({ event }: { event: BookEvent }): ReactElement {
  const { t } = useTranslation();
  const { nameOf } = usePeople(peopleOn([event]));
  const reverse = useCall('books', 'reverseEvent');
  const [isReversing, setReversing] = useState(false);
  return (
    <Screen
      title={t(`books.events.kinds.${event.kind}.name`)}
      subtitle={useCompany().name}
      footer={
        !event.reversal && (
          <Button
            variant="tonal"
            tone="negative"
            label={t('books.event.reverse')}
            onPress={() => setReversing(true)}
          />
        )
      }
    >
      <EventSummary event={event} />
      <TrailSection trail={event} nameOf={nameOf} />
      {isReversing && (
        <ReverseSheet
          title={t('books.event.reverse')}
          date={event.date}
          busy={reverse.busy}
          onReverse={(reason, onDone) => reverse.run({ eventId: event.id, reason }, onDone)}
          onClose={() => setReversing(false)}
        />
      )}
    </Screen>
  );
}

function EventSummary({ event }: { event: BookEvent }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { kind, date, amount, account, vat, byCard, wageMonth, note, reversal } = event;
  return (
    <Card>
      <Row justify="between" wrap>
        <Amount value={amount} size="large" />
        {reversal && <Badge label={t('books.trail.reversed')} />}
      </Row>
      <DetailRow label={t('books.date')} value={formatDay(date)} />
      {EVENT_SHAPES[kind].accounts.length > 1 && (
        <DetailRow label={t('books.event.account')} value={t(`books.accounts.${account}`)} />
      )}
      {vat !== 0 && <DetailRow label={t('books.vat')} value={formatLei(vat)} />}
      <RateRows rates={event.rates} />
      {byCard !== 0 && <DetailRow label={t('books.event.byCard')} value={formatLei(byCard)} />}
      {wageMonth !== null && (
        <DetailRow label={t('books.event.wageMonth')} value={formatMonth(wageMonth, language)} />
      )}
      {note !== '' && <DetailRow label={t('books.event.noted')} value={note} />}
    </Card>
  );
}
