import { useCompany } from '../context/CompanyContext';
import { addDays, type Day } from '../domain/dates/days';
import { useToday } from './useToday';

/** The days that something can be booked on, as a date field's limits. */
export function useOpenDays(): { min?: Day; max: Day } {
  const { lockedThrough } = useCompany();
  return { min: lockedThrough ? addDays(lockedThrough, 1) : undefined, max: useToday() };
}
