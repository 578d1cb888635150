import { useTranslation } from 'react-i18next';
import { dayInBucharest, timeInBucharest } from '../domain/dates/bucharest';
import { daysBetween, type Instant } from '../domain/dates/days';
import { formatShortDay } from '../domain/dates/format';
import { useLanguage } from './useLanguage';
import { useToday } from './useToday';

/** `ieri, 14:05` or `21 dec, 09:30`, in Bucharest time. */
export function useMoment(instant: Instant): string {
  const { t } = useTranslation();
  const today = useToday();
  const language = useLanguage();
  const day = dayInBucharest(instant);
  const daysAgo = daysBetween(day, today);
  const time = timeInBucharest(instant);
  if (daysAgo === 0 || daysAgo === 1) {
    return `${t(daysAgo === 0 ? 'common.today' : 'common.yesterday')}, ${time}`;
  }
  return `${formatShortDay(day, today, language)}, ${time}`;
}
