import {
  ATTENDANCE_CODES,
  attendanceOf,
  countOf,
  filled,
  isComplete,
  nextCode,
  withMark,
} from '../../../src/domain/hr/attendance';
import { formatWeek, weekAround, weekTotalsOf } from '../../../src/domain/hr/weeks';
import { employeeRecords } from '../../support/employees';

// March 2027 starts on a Monday, and has 23 working days.
const march = day => `2027-03-${String(day).padStart(2, '0')}`;
const blankMarch = facts => attendanceOf(employeeRecords(facts).employee, '2027-03');
const mark = (code, from, to = from) => ({ code, from: march(from), to: march(to) });
const marked = (...marks) => marks.reduce(withMark, blankMarch());
const leave = (status, from, to) => ({ status, from: march(from), to: march(to) });

describe('filling a month', () => {
  test('skips weekends and legal holidays', () => {
    const { employee } = employeeRecords({ lastDay: '2027-01-11' });
    expect(Object.keys(filled(attendanceOf(employee, '2027-01')).cells)).toEqual([
      '2027-01-04',
      '2027-01-05',
      '2027-01-08',
      '2027-01-11',
    ]);
  });

  test.each([
    ['the hire date', { hireDate: march(17) }, 11],
    ['the last day', { lastDay: march(10) }, 8],
    ['a leave', { leave: leave('medical_leave', 4, 9) }, 19],
  ])('knows %s', (_, facts, worked) => {
    expect(countOf(filled(blankMarch(facts)).cells, 'W')).toBe(worked);
  });

  test('keeps the days already marked', () => {
    expect(filled(marked(mark('A', 2))).cells[march(2)]).toBe('A');
  });

  test('leaves free a weekday that a Saturday worked makes up for', () => {
    const shifts = marked(mark('W', 1, 31), mark('W', 6), mark(null, 9));
    expect(filled(shifts).cells[march(9)]).toBeUndefined();
  });
});

test('a month with a working day unaccounted for is incomplete', () => {
  expect(isComplete(marked(mark('W', 1, 30)))).toBe(false);
});

describe('marking', () => {
  test.each(['W', 'V', 'A'])('a range as %s skips the weekend', code => {
    expect(marked(mark(code, 5, 8)).cells).toEqual({ [march(5)]: code, [march(8)]: code });
  });

  test('a range stops at the contract’s dates', () => {
    const { cells, employee } = withMark(
      blankMarch({ hireDate: march(17), lastDay: march(18) }),
      mark('V', 1, 31),
    );
    expect(cells).toEqual({ [march(17)]: 'V', [march(18)]: 'V' });
    expect(employee.leaves).toEqual([leave('vacation', 17, 18)]);
  });

  test.each([
    [
      'a Friday and a Monday makes one leave',
      [mark('V', 5), mark('V', 8)],
      [leave('vacation', 5, 8)],
    ],
    [
      'the day between two leaves joins them',
      [mark('V', 1), mark('V', 3), mark('V', 2)],
      [leave('vacation', 1, 3)],
    ],
    [
      'a day of a leave as worked splits it',
      [mark('V', 1, 12), mark('W', 8)],
      [leave('vacation', 1, 5), leave('vacation', 9, 12)],
    ],
    [
      'illness interrupts a vacation',
      [mark('V', 1, 5), mark('ML', 4, 7)],
      [leave('vacation', 1, 3), leave('medical_leave', 4, 7)],
    ],
    [
      'a Saturday by mistake, then clearing it, keeps an illness whole',
      [mark('ML', 1, 12), mark('W', 6), mark(null, 6)],
      [leave('medical_leave', 1, 12)],
    ],
    ['a leave’s only day as blank removes it', [mark('CL', 2), mark(null, 2)], []],
  ])('%s', (_, marks, leaves) => {
    expect(marked(...marks).employee.leaves).toEqual(leaves);
  });
});

test.each([
  ['the Monday after an illness that ended on Sunday', 8, 3, 7],
  ['the Monday after an illness that ended on Saturday', 8, 3, 6],
  ['the Monday after an illness that ended on Friday', 8, 3, 5],
  ['the Friday before an illness that began on Saturday', 5, 6, 10],
  ['a Monday within an illness', 8, 3, 10],
])('tapping %s through the codes leaves its dates as they were', (_, day, from, to) => {
  const tap = sheet => withMark(sheet, mark(nextCode(march(day), sheet.cells[march(day)]), day));
  const { employee } = [...ATTENDANCE_CODES, null].reduce(tap, marked(mark('ML', from, to)));
  expect(employee.leaves).toEqual([leave('medical_leave', from, to)]);
});

test('a stored leave code goes once the employee no longer has that leave', () => {
  const stored = { [march(1)]: 'V', [march(2)]: 'W' };
  expect(attendanceOf(employeeRecords().employee, '2027-03', stored).cells).toEqual({
    [march(2)]: 'W',
  });
});

test.each([
  [march(1), undefined, 'W'],
  [march(1), 'W', 'V'],
  [march(1), 'CL', null],
  [march(6), undefined, 'W'],
  [march(6), 'W', null],
])('a tap on %s turns %s into %s', (day, code, next) => {
  expect(nextCode(day, code)).toBe(next);
});

test.each([
  ['2026-12-23', '21–27 decembrie 2026'],
  ['2026-12-30', '28–31 decembrie 2026'],
  ['2027-01-02', '1–3 ianuarie 2027'],
  ['2026-11-30', '30 noiembrie 2026'],
])('the week of %s is %s', (day, title) => {
  expect(formatWeek(weekAround(day), 'ro')).toBe(title);
});

test('a week’s total counts only the days under contract', () => {
  const attendance = withMark(blankMarch({ hireDate: march(17) }), mark('W', 18, 31));
  expect(weekTotalsOf(attendance, weekAround(march(15)))).toEqual({ worked: 2, due: 3 });
});
