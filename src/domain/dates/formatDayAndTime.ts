import { dayInBucharest, timeInBucharest } from './bucharest';
import type { Instant } from './days';
import { formatDay } from './format';

/** `15.01.2027, 14:30` */
export function formatDayAndTime(instant: Instant): string {
  return `${formatDay(dayInBucharest(instant))}, ${timeInBucharest(instant)}`;
}
