import { dayInBucharest } from '../../src/domain/dates/bucharest';
import { addMonths, firstDayOf, monthOf } from '../../src/domain/dates/months';
import { createCast } from './cast';

/** Plays a year of the demo firm's work through the server's own handlers. */
export async function loadDemo(): Promise<void> {
  const today = dayInBucharest(Date.now());
  await createCast(firstDayOf(addMonths(monthOf(today), -12)), today);
}
