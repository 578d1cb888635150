import { duesOf, taxDayOf } from '../../../src/domain/payroll/dues';
import { legalValuesOf, proposedValuesOf } from '../../../src/domain/payroll/law';
import { payslipsPage } from '../../../src/domain/payroll/papers/payslipsPage';
import { sheetPage } from '../../../src/domain/payroll/papers/sheetPage';
import { totalsOf } from '../../../src/domain/payroll/run';
import { aPayslip, runOf } from '../../support/payslips';

test('CAM is owed on the company’s whole base, not on the sum of rounded payslips', () => {
  const run = runOf([aPayslip(), aPayslip()]);
  expect(run.tally.figures.cam).toBe(208_00);
  expect(totalsOf(run)).toMatchObject({ cam: 207_00, cost: 9407_00 });
});

test('a run says what is due to whom, and by when', () => {
  const run = runOf([aPayslip({ grossSalary: 8000_00, entry: { withheld: 680_00 } })]);
  expect(duesOf(run)).toMatchObject([
    { payee: 'employees', amount: 4000_00, dueDate: null },
    { payee: 'creditors', amount: 680_00, dueDate: null },
    { payee: 'stateBudget', amount: 3320_00, dueDate: '2026-12-21' },
    { payee: 'camAccount', amount: 180_00, dueDate: '2026-12-21' },
  ]);
});

test.each([
  ['2026-12', '2027-01-25'],
  ['2026-09', '2026-10-26'],
  ['2025-11', '2025-12-19'],
])('the taxes for %s are due by %s', (month, day) => {
  expect(taxDayOf(month)).toBe(day);
});

test('a month before the legal tables is refused', () => {
  expect(() => legalValuesOf('2024-12')).toThrow('payroll.beforeTables');
});

test('a value that the accountant corrected is proposed again, beside the tables’ new rows', () => {
  const december = { ...legalValuesOf('2027-12'), minimumWage: 4600_00 };
  expect(proposedValuesOf('2028-01', december)).toMatchObject({
    minimumWage: 4600_00,
    untaxedPart: 0,
  });
});

test('only the last part of a payroll sheet has the totals', () => {
  const payslips = [aPayslip(), aPayslip()];
  const partAt = offset =>
    sheetPage('', { run: runOf(payslips), payslips: [payslips[offset]], offset });
  expect(partAt(0)).not.toContain('Total general');
  expect(partAt(1)).toContain('Total general');
});

test('a name stays text on a payslip', () => {
  expect(payslipsPage('', [aPayslip({ name: 'Pop <b>Ana' })])).toContain('Pop &#60;b&#62;Ana');
});
