import { amountReader } from '../../../functions/src/files/table/amounts';
import { dayReader } from '../../../functions/src/files/table/days';

test.each([
  [['1.234,56'], 1234_56],
  [['1,234.56'], 1234_56],
  [['1 234,56 lei'], 1234_56],
  [['(12,50)'], -12_50],
  [['12,50-'], -12_50],
  [[0.1 + 0.2], 30],
  [['1.250', '3,5'], 1250_00],
  [['1.250', '2.000.000'], 1250_00],
  [['1.250', '3.5'], 1_25],
])('the first amount of the column %j is %d bani', (column, bani) => {
  expect(amountReader(column)(column[0], 2)).toBe(bani);
});

test.each([
  [['1.250', '300'], 'ambiguousAmount {"value":"1.250","line":2}'],
  [['1.250', '3,5', '3.5'], 'ambiguousAmount'],
  [['vreo 12'], 'badAmount'],
])('the first amount of the column %j is refused with %s', (column, reason) => {
  expect(() => amountReader(column)(column[0], 2)).toThrow(reason);
});

test.each([
  [['2026-03-02 10:15']],
  [['02.03.2026']],
  [['2.3.26']],
  [['02 MARTIE 2026']],
  [['2-Mar-26']],
  [['March 2, 2026']],
  [['20260302']],
  [[46083]],
  [['02/03/2026', '14/03/2026']],
  [['3/2/2026', '3/14/2026']],
])('the first date of the column %j is 2 March', column => {
  expect(dayReader(column)(column[0], 2)).toBe('2026-03-02');
});

test.each([
  [['02/03/2026', '04/03/2026'], 'ambiguousDate {"value":"02/03/2026","line":2}'],
  [['02/03/2026', '14/03/2026', '03/15/2026'], 'ambiguousDate'],
  [['31.02.2026'], 'badDate'],
])('the first date of the column %j is refused with %s', (column, reason) => {
  expect(() => dayReader(column)(column[0], 2)).toThrow(reason);
});
