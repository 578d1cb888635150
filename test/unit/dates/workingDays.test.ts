import { holidaysOf } from '../../../src/domain/dates/holidays';
import { addMonths } from '../../../src/domain/dates/months';
import {
  addWorkingDays,
  workingDaysBetween,
  workingDaysOf,
} from '../../../src/domain/dates/workingDays';

test.each([
  [2026, [18, 20, 22, 20, 20, 21, 23, 21, 22, 22, 20, 21]],
  [2027, [18, 20, 23, 21, 20, 20, 22, 22, 22, 21, 21, 22]],
])('the months of %i have their legal number of working days', (year, counts) => {
  const months = counts.map((_, index) => addMonths(`${year}-01`, index));
  expect(months.map(month => workingDaysOf(month).length)).toEqual(counts);
});

test.each([
  ['2025-04', ['2025-04-18', '2025-04-20', '2025-04-21']],
  ['2026-04', ['2026-04-10', '2026-04-12', '2026-04-13']],
  ['2027-04', ['2027-04-30']],
  ['2028-04', ['2028-04-14', '2028-04-16', '2028-04-17']],
])('the holidays of %s follow Orthodox Easter', (month, holidays) => {
  expect(holidaysOf(month)).toEqual(holidays);
});

test.each([
  ['2027-03-01', 5, '2027-03-08'],
  ['2027-03-06', 1, '2027-03-08'],
  ['2026-12-30', 5, '2027-01-11'],
  ['2027-01-08', -1, '2027-01-05'],
  ['2027-03-06', 0, '2027-03-06'],
])('%s and %i working days make %s', (day, count, reached) => {
  expect(addWorkingDays(day, count)).toBe(reached);
});

test('the working days between two dates run over the end of a year', () => {
  expect(workingDaysBetween('2026-12-31', '2027-01-07')).toEqual([
    '2026-12-31',
    '2027-01-04',
    '2027-01-05',
  ]);
});
