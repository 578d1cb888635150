import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DateInput,
  EmptyState,
  Screen,
  useConfirm,
  useToast,
} from '../../components';
import { useCompany, useIsAccountant } from '../../context/CompanyContext';
import { addDays, type Day } from '../../domain/dates/days';
import { formatDay } from '../../domain/dates/format';
import { lastDayOf } from '../../domain/dates/months';
import { useCall } from '../../hooks/useCall';
import { useLastMonth } from '../../hooks/useLastMonth';
import { useToday } from '../../hooks/useToday';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const today = useToday();
  const { name, lockedThrough } = useCompany();
  const isAccountant = useIsAccountant();
  const lock = useCall('books', 'lock');
  const [chosen, setChosen] = useState(lastDayOf(useLastMonth()));

  async function lockThrough(through: Day | null): Promise<void> {
    const reopens = lockedThrough !== null && (through === null || through < lockedThrough);
    const question = {
      title: t('books.lock.reopenTitle'),
      message: t('books.lock.reopenMessage'),
      confirmLabel: t('books.lock.reopen'),
    };
    if (!reopens || (await confirm(question))) {
      await lock.run({ through }, () => toast.success(t('common.saved')));
    }
  }

  return (
    <Screen
      title={t('books.lock.title')}
      subtitle={name}
      footer={
        isAccountant && (
          <Button
            label={t('books.lock.save')}
            busy={lock.busy}
            disabled={chosen === lockedThrough}
            onPress={() => lockThrough(chosen)}
          />
        )
      }
    >
      <EmptyState
        icon={lockedThrough ? 'lock-outline' : 'lock-open-variant-outline'}
        title={
          lockedThrough
            ? t('books.lock.locked', { date: formatDay(lockedThrough) })
            : t('books.lock.open')
        }
        message={t('books.lock.about')}
      />
      {isAccountant && (
        <Card>
          <DateInput
            label={t('books.lock.through')}
            value={chosen}
            max={addDays(today, -1)}
            onChange={setChosen}
          />
        </Card>
      )}
      {isAccountant && lockedThrough !== null && (
        <Button variant="text" label={t('books.lock.unlock')} onPress={() => lockThrough(null)} />
      )}
    </Screen>
  );
}
