import type { Option } from '../../components';
import type { Day } from '../../domain/dates/days';
import { formatMonth } from '../../domain/dates/format';
import { addMonths, type Month, monthOf } from '../../domain/dates/months';
import type { Language } from '../../domain/text/language';

export function wageMonthOptions(paidOn: Day, language: Language): Option<Month>[] {
  const lastYear = Array.from({ length: 12 }, (_, back) => addMonths(monthOf(paidOn), -back));
  return lastYear.map(value => ({ value, label: formatMonth(value, language) }));
}
