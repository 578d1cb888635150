import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { altersMonth } from '../../../src/domain/hr/closedMonths';
import { newEmployeeSchema } from '../../../src/domain/hr/schemas';
import { standingOn } from '../../../src/domain/hr/status';
import { vacationBalance } from '../../../src/domain/hr/vacation';
import { leaveChangeOf } from '../../../src/screens/Hr/form/formValues';
import { edited, employeeRecords, newEmployee } from '../../support/employees';

const VACATION = { status: 'vacation', from: '2027-03-08', to: '2027-03-19' };

test.each([
  [{ nationalId: '1800101990010' }, 'hr.invalidCnp'],
  [{ hireDate: '2027-03-10', lastDay: '2027-03-09' }, 'hr.beforeHire'],
  [{ vacationDaysPerYear: 19 }, 'hr.wholeNumberBetween'],
  [{ grossSalary: 0 }, 'common.notPositive'],
  [{ leave: { ...VACATION, to: '2027-03-07' } }, 'hr.endsBeforeStart'],
  [{ leave: { ...VACATION, to: '2037-03-19' } }, 'hr.leaveTooLong'],
])('an employee with %j is refused as %s', (facts, code) => {
  expect(() => parseOrRefuse(newEmployeeSchema, newEmployee(facts))).toThrow(code);
});

test.each([
  ['2027-03-07', 'active', '2024-01-08', '2027-03-08'],
  ['2027-03-13', 'vacation', '2027-03-08', '2027-03-20'],
  ['2027-06-30', 'active', '2027-03-20', '2027-07-01'],
  ['2027-07-01', 'terminated', '2027-07-01', null],
])('on %s the status is %s, since %s', (today, status, statusFrom, statusChangesOn) => {
  const { employee } = employeeRecords({ leave: VACATION, lastDay: '2027-06-30' });
  expect(standingOn(employee, today)).toEqual({ status, statusFrom, statusChangesOn });
});

test('choosing Active in the middle of a leave keeps the days already taken', () => {
  const records = employeeRecords({ leave: VACATION });
  const leave = leaveChangeOf(records.employee, { status: 'active' }, '2027-03-11');
  expect(edited(records, { leave }).employee.leaves).toEqual([{ ...VACATION, to: '2027-03-10' }]);
});

test('a last day before the stored hire date is refused', () => {
  expect(() => edited(employeeRecords(), { details: { lastDay: '2023-12-31' } })).toThrow(
    'hr.beforeHire',
  );
});

describe('dated terms', () => {
  const raised = edited(employeeRecords(), { terms: { from: '2027-06-01', grossSalary: 5000_00 } });
  const summaryOf = ({ file }) =>
    file.terms.map(terms => [terms.from, terms.grossSalary, terms.dependants]);

  test('a change made before a planned raise lasts past it, and does not bring it forward', () => {
    expect(summaryOf(edited(raised, { terms: { from: '2027-03-01', dependants: 1 } }))).toEqual([
      ['2024-01-08', 4600_00, 0],
      ['2027-03-01', 4600_00, 1],
      ['2027-06-01', 5000_00, 1],
    ]);
  });

  test('a second change for the same day corrects the first', () => {
    expect(
      summaryOf(edited(raised, { terms: { from: '2027-06-01', grossSalary: 5100_00 } })),
    ).toEqual([
      ['2024-01-08', 4600_00, 0],
      ['2027-06-01', 5100_00, 0],
    ]);
  });

  test('the first terms follow a corrected hire date', () => {
    const details = { hireDate: '2023-05-02' };
    expect(edited(raised, { details }).file.terms[0].from).toBe('2023-05-02');
  });
});

describe('February', () => {
  const records = employeeRecords();

  test.each([
    ['a raise from its last working day', { terms: { from: '2027-02-26', grossSalary: 5000_00 } }],
    ['a dependant from January', { terms: { from: '2027-01-01', dependants: 1 } }],
    [
      'a leave that starts in it',
      { leave: { before: null, after: { ...VACATION, from: '2027-02-25' } } },
    ],
    ['a last day within it', { details: { lastDay: '2027-02-10' } }],
  ])('is altered by %s', (_, edit) => {
    expect(altersMonth(records, edited(records, edit), '2027-02')).toBe(true);
  });

  test.each([
    ['a raise from March', { terms: { from: '2027-03-01', grossSalary: 5000_00 } }],
    ['leaving at its end', { details: { lastDay: '2027-02-28' } }],
    ['a new name', { details: { name: 'Pop Andrei' } }],
  ])('is not altered by %s', (_, edit) => {
    expect(altersMonth(records, edited(records, edit), '2027-02')).toBe(false);
  });
});

describe('vacation', () => {
  test('days taken and days planned both come off what is left', () => {
    const records = employeeRecords({ leave: VACATION, carriedVacationDays: 3 });
    expect(vacationBalance(records, '2027-03-10')).toEqual({
      year: 2027,
      carried: 3,
      earned: 20,
      taken: 3,
      planned: 7,
      left: 13,
    });
  });

  test.each([
    ['a hire in July', { hireDate: '2027-07-01' }, 10],
    [
      'half a year of childcare leave',
      { leave: { status: 'childcare_leave', from: '2027-07-01', to: '2028-12-31' } },
      10,
    ],
    [
      'a medical leave',
      { leave: { status: 'medical_leave', from: '2027-07-01', to: '2027-09-30' } },
      20,
    ],
  ])('a year with %s earns its share', (_, facts, earned) => {
    expect(vacationBalance(employeeRecords(facts), '2027-10-01').earned).toBe(earned);
  });

  test('what is left passes into the next year', () => {
    expect(vacationBalance(employeeRecords({ leave: VACATION }), '2028-02-01')).toMatchObject({
      carried: 10,
      left: 30,
    });
  });
});
