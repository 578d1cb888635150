import { printedValues, questionsFor } from '../../../src/domain/templates/answers';
import { placeholdersIn } from '../../../src/domain/templates/body';
import { companyFacts } from '../../../src/domain/templates/companyFacts';
import { absenceFacts, employeeFacts } from '../../../src/domain/templates/employeeFacts';
import { incomeFacts, monthsOf } from '../../../src/domain/templates/incomeFacts';
import { isKnown } from '../../../src/domain/templates/placeholders';
import { CERTIFICATES, READY_MADE } from '../../../src/domain/templates/readyMade/list';
import { edited, employeeRecords } from '../../support/employees';

const COMPANY = {
  name: 'Gorun Mobilă SRL',
  fiscalCode: '19',
  regNumber: 'J08/100/2020',
  address: { street: 'Str. Morii nr. 1', city: 'Brașov', county: 'BV' },
  vatPayer: true,
};

const paidIn = month => ({
  month,
  gross: 5000_00,
  mealTickets: 0,
  cas: 1250_00,
  cass: 500_00,
  deduction: 100_00,
  tax: 315_00,
  net: 2935_00,
});

const sickLeave = (from, to) => ({ status: 'medical_leave', from, to });

test.each([
  ['2024-01-08', null, '3 ani, 0 luni și 1 zi'],
  ['2025-01-01', '2025-12-31', '1 an, 0 luni și 0 zile'],
  ['2026-03-01', '2026-04-20', '0 ani, 1 lună și 20 de zile'],
  ['2026-12-01', '2027-06-30', '0 ani, 1 lună și 8 zile'],
  ['2027-02-01', null, '0 ani, 0 luni și 0 zile'],
])(
  'hired on %s with last day %s, on 8 January 2027 one has served %s',
  (hireDate, lastDay, served) => {
    const facts = employeeFacts(employeeRecords({ hireDate, lastDay }), '2027-01-08');
    expect(facts['employee.seniority']).toBe(served);
  },
);

test.each([
  [{ lastDay: '2027-01-08' }, 'este salariat'],
  [{ lastDay: '2027-01-07' }, 'a fost salariat'],
  [{ hireDate: '2027-02-01', nationalId: '2900722080010' }, 'va fi salariată'],
])('on 8 January 2027 a certificate for %j says "%s"', (details, standing) => {
  expect(employeeFacts(employeeRecords(details), '2027-01-08')['employee.standing']).toBe(standing);
});

test('a certificate states the raises that have happened, and none still to come', () => {
  const raised = edited(employeeRecords({ hireDate: '2027-01-04' }), {
    terms: { from: '2027-02-01', grossSalary: 5000_00 },
  });
  const records = edited(raised, { terms: { from: '2027-06-01', grossSalary: 6000_00 } });

  expect(employeeFacts(records, '2027-03-01')).toMatchObject({
    'employee.grossSalary': '5000,00',
    'employee.history':
      '04.01.2027 – angajare: 8 ore pe zi, salariu de bază brut 4.600,00\u00a0lei\n' +
      '01.02.2027 – modificare: 8 ore pe zi, salariu de bază brut 5.000,00\u00a0lei',
  });
});

test('no starting pay is claimed for someone hired before the app kept count', () => {
  const records = employeeRecords({ hireDate: '2020-01-06', lastDay: '2027-02-26' });

  expect(employeeFacts(records, '2027-03-01')).toMatchObject({
    'employee.period': 'în perioada 06.01.2020 – 26.02.2027',
    'employee.history':
      '06.01.2020 – angajare\n' +
      '26.02.2027 – în vigoare: 8 ore pe zi, salariu de bază brut 4.600,00\u00a0lei\n' +
      '26.02.2027 – ultima zi de contract',
  });
});

test('the first known pay is dated to the day before a backdated raise', () => {
  const records = edited(employeeRecords(), {
    terms: { from: '2026-03-01', grossSalary: 5900_00 },
  });

  expect(employeeFacts(records, '2027-01-08')['employee.history']).toMatch(
    /28\.02\.2026 – în vigoare: .*4\.600,00.*\n01\.03\.2026 – modificare: .*5\.900,00/,
  );
});

test('sick leave counts only its calendar days within the last 12 or 24 months', () => {
  const records = employeeRecords({
    hireDate: '2027-01-04',
    leave: sickLeave('2027-03-01', '2027-03-10'),
  });

  expect(employeeFacts(records, '2028-03-06')).toMatchObject({
    'employee.sickDays12': '4',
    'employee.sickDays24': '10',
    'employee.sickNotes': '',
  });
});

test('sick days are asked for when the months reach back before the app kept count', () => {
  expect(employeeFacts(employeeRecords({ hireDate: '2020-01-06' }), '2028-03-06')).toMatchObject({
    'employee.sickDays12': '0',
    'employee.sickDays24': '',
  });
});

test('sick days are asked for of someone hired in spring and entered only in December', () => {
  const { employee, file } = employeeRecords({ hireDate: '2026-03-02' });
  const records = { employee, file: { ...file, firstMonth: '2026-12' } };
  expect(employeeFacts(records, '2027-01-08')['employee.sickDays12']).toBe('');
});

test('absences are asked for of someone hired before the app kept count', () => {
  expect(absenceFacts(employeeRecords({ hireDate: '2020-01-06' }), [])).toEqual({});
});

test.each([
  ['months3', ['2026-11', '2027-01']],
  ['months12', ['2026-02', '2027-01']],
  ['thisYear', ['2027-01', '2027-02']],
  ['lastYear', ['2026-01', '2026-12']],
])('in February 2027 the income period %s runs over %j', (period, months) => {
  expect(monthsOf(period, '2027-02-10')).toEqual(months);
});

test('income adds up the closed months, and names only the period that they cover', () => {
  expect(incomeFacts([paidIn('2026-11'), paidIn('2026-12')])).toMatchObject({
    'income.period': 'noiembrie 2026 – decembrie 2026',
    'income.gross': '10000,00',
    'income.contributions': '3500,00',
    'income.deductions': '200,00',
    'income.tax': '630,00',
    'income.net': '5870,00',
  });
});

test.each(CERTIFICATES)('$title asks for nothing when the records are complete', ({ bodyHtml }) => {
  const file = { hireDate: '2027-01-04', idCard: 'BV 1', address: 'Brașov', contractNumber: '3' };
  const facts = {
    ...companyFacts(COMPANY, ''),
    ...employeeFacts(employeeRecords(file), '2027-02-10'),
    ...absenceFacts(employeeRecords(file), []),
    ...incomeFacts([paidIn('2027-01')]),
  };
  const keys = placeholdersIn(bodyHtml);

  expect([...printedValues(keys, new Map(Object.entries(facts))).keys()]).toEqual(
    questionsFor(keys),
  );
});

test.each(READY_MADE)('$title has no misspelt placeholder and no cedilla', ({ bodyHtml }) => {
  expect(placeholdersIn(bodyHtml).filter(key => !isKnown(key))).toEqual([]);
  expect(bodyHtml).not.toMatch(/[şţŞŢ]/);
});
