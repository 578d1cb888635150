import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eventsSource } from '../../api/books';
import { Chips, IconTile, ListCard, PagedList, Screen, Toolbar } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { formatMonth, formatShortDay } from '../../domain/dates/format';
import { dotted } from '../../domain/text/dotted';
import { useLanguage } from '../../hooks/useLanguage';
import { useLiveList } from '../../hooks/useLiveList';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { AddToBooksButton } from './AddToBooksButton';
import { EVENT_GROUPS, EVENT_LOOKS, type EventGroup, kindsIn } from './looks';

export function EventsScreen({ navigation }: ScreenProps<'BookEvents'>): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const language = useLanguage();
  const today = useToday();
  const [group, setGroup] = useState<EventGroup | null>(null);
  const events = useLiveList(eventsSource(company.id, group && kindsIn(group)));
  const filters = [null, ...EVENT_GROUPS].map(value => ({
    value,
    label: t(value ? `books.events.groups.${value}` : 'common.all'),
  }));

  return (
    <Screen title={t('books.events.title')} subtitle={company.name} scroll={false}>
      <Toolbar>
        <Chips options={filters} value={group} onChange={setGroup} />
      </Toolbar>
      <PagedList
        list={events}
        renderItem={({ id, kind, date, amount, wageMonth, note, reversal }) => (
          <ListCard
            leading={
              <IconTile icon={EVENT_LOOKS[kind].icon} tone={reversal ? 'neutral' : 'primary'} />
            }
            title={t(`books.events.kinds.${kind}.name`)}
            subtitle={dotted(
              formatShortDay(date, today, language),
              wageMonth && formatMonth(wageMonth, language),
              note,
            )}
            amount={amount}
            badge={reversal ? { label: t('books.trail.reversed') } : undefined}
            onPress={() => navigation.navigate('BookEvent', { id })}
          />
        )}
        empty={{
          icon: 'swap-horizontal',
          title: t('books.events.emptyTitle'),
          message: t('books.events.empty'),
        }}
      />
      <AddToBooksButton />
    </Screen>
  );
}
