import { formatAmount } from '../../../src/domain/money/bani';
import { lineChartSvg } from '../../../src/domain/papers/lineChartSvg';
import { axisMarksOf } from '../../../src/domain/reports/chart';
import {
  addPeriods,
  dayRangeOf,
  formatPeriod,
  periodAround,
} from '../../../src/domain/reports/periods';
import { formatChange, reportOn } from '../../../src/domain/reports/report';
import { toneOf } from '../../../src/screens/Reports/looks';

const TOTALS = {
  '2025-12': { income: 900_00, expense: 1000_00, bank: 500_00, vat_in: 70_00 },
  '2026-01': { income: 400_00, expense: 100_00, cash: 30_00, vat_out: 20_00 },
  '2026-02': { income: 500_00, bank: -200_00, vat_out: 90_00 },
};

const month = name => periodAround(name, 'month');

test.each([
  ['month', 'ro', 'februarie 2028', '2028-02-01', '2028-02-29'],
  ['quarter', 'ro', 'T1 2028', '2028-01-01', '2028-03-31'],
  ['quarter', 'en', 'Q1 2028', '2028-01-01', '2028-03-31'],
  ['year', 'en', '2028', '2028-01-01', '2028-12-31'],
])('the %s around February 2028 is named in %s as %s', (kind, language, name, from, to) => {
  const period = periodAround('2028-02', kind);
  expect([formatPeriod(period, language), dayRangeOf(period)]).toEqual([name, { from, to }]);
});

test('the quarter before the first is the last of the year before', () => {
  expect(addPeriods(periodAround('2026-03', 'quarter'), -1)).toMatchObject({
    first: '2025-10',
    last: '2025-12',
  });
});

test.each([
  ['profit', '2026-01', 'month', 300_00],
  ['profit', '2026-01', 'year', 800_00],
  ['profit', '2025-12', 'quarter', -100_00],
  ['profit', '2026-05', 'month', 0],
  ['funds', '2026-01', 'month', 530_00],
  ['funds', '2026-05', 'month', 330_00],
  ['funds', '2025-11', 'month', 0],
  ['vat', '2026-01', 'month', 50_00],
])('%s around %s, by %s, is %i bani', (metric, around, kind, value) => {
  expect(reportOn(metric, TOTALS, periodAround(around, kind))).toMatchObject({
    figure: metric,
    value,
  });
});

test('when more VAT was charged than paid, the report is of the VAT owed', () => {
  expect(reportOn('vat', TOTALS, month('2026-02'))).toMatchObject({
    figure: 'vatOwed',
    value: 40_00,
  });
});

test('income of 0.30 less expenses of 0.10 and 0.20 is a profit with no sign and no colour', () => {
  const { value } = reportOn(
    'profit',
    { '2026-01': { income: 30, expense: 10 + 20 } },
    month('2026-01'),
  );
  expect([formatAmount(value), toneOf('profit', value)]).toEqual(['0,00', undefined]);
});

test.each([
  ['income', '2026-02', '+100,00\u00a0lei (25%)'],
  ['income', '2026-01', '-500,00\u00a0lei (56%)'],
  ['income', '2025-12', '+900,00\u00a0lei'],
  ['profit', '2026-01', '+400,00\u00a0lei'],
])('%s in %s changed by %s', (metric, name, change) => {
  expect(formatChange(reportOn(metric, TOTALS, month(name)))).toBe(change);
});

test.each([
  ['2026-02', '2025-12'],
  ['2027-06', '2026-07'],
  ['2025-12', '2025-11'],
])('the chart up to %s starts in %s', (last, first) => {
  expect(reportOn('income', TOTALS, month(last)).history[0].period.first).toBe(first);
});

test.each([
  [[], [0, 1]],
  [
    [0, 0, 0],
    [0, 1],
  ],
  [[5], [0, 2, 4, 6]],
  [
    [-3, -3],
    [-3, -2, -1, 0],
  ],
  [
    [-120, 730],
    [-500, 0, 500, 1000],
  ],
])('a chart of %j is a valid drawing, marked at %j', (values, marks) => {
  const points = values.map(value => ({ label: 'ian', value }));
  expect(axisMarksOf(points, 'count')).toEqual(marks);
  expect(lineChartSvg(points, 'count').markup).not.toMatch(/NaN|Infinity/);
});
