import fc from 'fast-check';
import { BUCHAREST, dayInBucharest, timeInBucharest } from '../../../src/domain/dates/bucharest';
import { addDays, daysBetween } from '../../../src/domain/dates/days';
import { addMonths, lastDayOf } from '../../../src/domain/dates/months';
import { daySchema } from '../../../src/domain/dates/schemas';
import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { execFileSync } from 'node:child_process';

test('31 January at 22:30 UTC is already 1 February', () => {
  expect(dayInBucharest(Date.parse('2027-01-31T22:30:00Z'))).toBe('2027-02-01');
});

test('the Bucharest clock agrees with the time zone database at any hour', () => {
  const HOUR = 3_600_000;
  const hours = fc.integer({ min: Date.UTC(2015) / HOUR, max: Date.UTC(2036) / HOUR });
  const reference = new Intl.DateTimeFormat('sv', {
    timeZone: BUCHAREST,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(hours, hour => {
      const instant = hour * HOUR;
      expect(`${dayInBucharest(instant)} ${timeInBucharest(instant)}`).toBe(
        reference.format(instant),
      );
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test.each(['America/New_York', 'Pacific/Auckland'])('1 March is still 1 March in %s', TZ => {
  const script = `
    const { formatDayAs } = require('./src/domain/dates/format.ts');
    formatDayAs('2027-03-01', 'd MMMM', 'en');`;
  const shown = execFileSync(process.execPath, ['--require', 'tsx/cjs', '-p', script], {
    env: { ...process.env, TZ },
  });
  expect(String(shown).trim()).toBe('1 March');
});

test('days are counted across a clock change', () => {
  expect([addDays('2027-03-20', 15), daysBetween('2027-03-20', '2027-04-04')]).toEqual([
    '2027-04-04',
    15,
  ]);
});

test('months are counted across a year’s end', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test('February has 29 days in a leap year', () => {
  expect(lastDayOf('2028-02')).toBe('2028-02-29');
});

test.each(['2027-02-29', '2027-13-01', '01.03.2027', '0027-03-01'])('%s is not a day', text => {
  expect(() => parseOrRefuse(daySchema, text)).toThrow('common.invalidDate');
});
