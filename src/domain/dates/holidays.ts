import { addDays, type Day } from './days';
import { type Month, monthOf } from './months';
import { yearOf } from './years';

// Labour Code art. 139, right for 2018 and later. No holiday moves off a weekend.
const FIXED_DATES = [
  '01-01',
  '01-02',
  '01-24',
  '05-01',
  '06-01',
  '08-15',
  '11-30',
  '12-01',
  '12-25',
  '12-26',
];
const FIXED_DATES_SINCE_2024 = [...FIXED_DATES, '01-06', '01-07'];

/** Good Friday, the two days of Easter and the two of Pentecost. */
const DAYS_FROM_EASTER = [-2, 0, 1, 49, 50];

/** Gauss's rule for the Julian calendar, whose 22 March is our 4 April from 1900 to 2099. */
function orthodoxEaster(year: number): Day {
  const toFullMoon = (19 * (year % 19) + 15) % 30;
  const toSunday = (2 * (year % 4) + 4 * (year % 7) + 6 * toFullMoon + 6) % 7;
  return addDays(`${year}-04-04`, toFullMoon + toSunday);
}

export function holidaysOf(month: Month): Day[] {
  const year = yearOf(month);
  const easter = orthodoxEaster(year);
  const fixed = year >= 2024 ? FIXED_DATES_SINCE_2024 : FIXED_DATES;
  return [
    ...fixed.map(date => `${year}-${date}`),
    ...DAYS_FROM_EASTER.map(offset => addDays(easter, offset)),
  ].filter(day => monthOf(day) === month);
}
