import { addMonths, type Month, monthOf } from '../domain/dates/months';
import { useToday } from './useToday';

/** The month that has just ended, which is the one to close, pay and export. */
export function useLastMonth(): Month {
  return addMonths(monthOf(useToday()), -1);
}
