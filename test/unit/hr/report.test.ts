import { addToReport, emptyReport, periodFiguresOf } from '../../../src/domain/hr/report';
import { periodAround } from '../../../src/domain/reports/periods';
import { edited, employeeRecords } from '../../support/employees';

function reportOf(staff, month, { kind = 'month', status = null, today = '2028-01-10' } = {}) {
  return addToReport(emptyReport(periodAround(month, kind), status, today), staff);
}

const figuresOf = (...request) => periodFiguresOf(reportOf(...request));
const raisedFrom = from => edited(employeeRecords(), { terms: { from, grossSalary: 6900_00 } });
const awayInLateMarch = status =>
  employeeRecords({ leave: { status, from: '2027-03-29', to: '2027-04-02' } });

test.each([
  ['hired on 17 March', employeeRecords({ hireDate: '2027-03-17' }), 2200_00],
  ['whose last day is 10 March', employeeRecords({ lastDay: '2027-03-10' }), 1600_00],
  ['raised to 6,900 on 17 March', raisedFrom('2027-03-17'), 2400_00 + 3300_00],
  ['three days on vacation', awayInLateMarch('vacation'), 4600_00],
  ['three days on medical leave', awayInLateMarch('medical_leave'), 4000_00],
  ['three days on childcare leave', awayInLateMarch('childcare_leave'), 4000_00],
])('the March cost of someone on 4,600 lei, %s, goes by working days', (_, records, cost) => {
  expect(figuresOf([records], '2027-03').salaryCost).toBe(cost);
});

test('someone who left in March counts for nothing in April', () => {
  expect(figuresOf([employeeRecords({ lastDay: '2027-03-10' })], '2027-04')).toMatchObject({
    salaryCost: 0,
    headcount: 0,
  });
});

test('a raise and a hire in March leave February as it was', () => {
  const staff = [raisedFrom('2027-03-01'), employeeRecords({ hireDate: '2027-03-01' })];
  expect(reportOf(staff, '2027-02')).toEqual(reportOf([employeeRecords()], '2027-02'));
});

test('a running year adds up the months that have begun', () => {
  const running = { kind: 'year', today: '2027-03-10' };
  expect(figuresOf([employeeRecords()], '2027-01', running).salaryCost).toBe(3 * 4600_00);
});

test('a status keeps only the days spent in it, and those who spent them', () => {
  const staff = [employeeRecords(), awayInLateMarch('vacation')];
  expect(figuresOf(staff, '2027-03', { status: 'vacation' })).toMatchObject({
    headcount: 1,
    days: 3,
    salaryCost: 600_00,
  });
});

test('the breakdown gives the status of the period’s employees on its last day', () => {
  const staff = [
    employeeRecords(),
    awayInLateMarch('medical_leave'),
    employeeRecords({ lastDay: '2027-03-10' }),
    employeeRecords({ lastDay: '2027-02-10' }),
  ];
  expect(reportOf(staff, '2027-03').breakdown).toEqual({
    active: 1,
    vacation: 0,
    medical_leave: 1,
    childcare_leave: 0,
    terminated: 1,
  });
});
